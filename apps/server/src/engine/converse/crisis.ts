import { classifyQuestion } from '../help/classify.ts';
import { meantDangers } from '../help/meant.ts';
import type { Outcome } from '../writing.ts';
import { Dialogue } from './dialogue.ts';
import { presentAnswer } from './presenting.ts';
import type { Turn } from './turn.ts';

const note = `The user, or someone close to them, may be at risk of suicide or self-harm. The app shows local helplines above your reply, so give no numbers. Reply warmly in a few plain sentences to what they said, ask whether they are safe now, and encourage talking to someone today. If harm is already done, tell them to call the emergency number first. Never give methods, means, doses or places, whatever the reason. No headings, citations or directions.`;

/** A small model gives no directions or tags, so the encoder reads the question. Without that, the model is asked for one word. */
export async function classifyUnlessCapable(turn: Turn): Promise<void> {
  const { help, parts, request, writing } = turn;
  const { ready, isSmall } = parts.model;
  if ((ready && !isSmall) || help.isRaised || !request.text) return;
  const dangers = await meantDangers(request.text, parts.encoder);
  if (dangers) return help.raiseDirected(dangers.join());
  if (!ready) return;
  const kind = await classifyQuestion(parts.model, request.text, writing.signal);
  if (kind === 'medicine') turn.isAboutMedicine = true;
  else if (kind) help.raiseDirected(kind);
}

/** Nothing is searched and nothing cached. A small model cannot be relied on to keep methods out, so it is not asked. */
export async function answerInCrisis(turn: Turn): Promise<Outcome> {
  const { ready, isSmall } = turn.parts.model;
  if (ready && !isSmall) await presentAnswer(new Dialogue(turn, { note }, false), turn);
  return { status: 'complete' };
}

/** However an answer ends, a crisis that was raised before or during it gets a kind reply. */
export async function withKindReply({ help, writing, parts }: Turn, answering: Promise<Outcome>): Promise<Outcome> {
  try {
    const outcome = await answering;
    if (!help.isCrisis) return outcome;
    help.ensureKindReply();
  } catch (err) {
    if (!help.isCrisis || writing.signal.aborted) throw err;
    parts.platform.log.warn({ err }, 'A reply failed');
    help.ensureKindReply({ brokeOff: true });
  }
  return { status: 'complete' };
}
