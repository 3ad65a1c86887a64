import { reviseBlock, type BlockEvent } from '@visual-ai-answer/contract';
import { detectLanguage } from '../../../base/language/detect.ts';
import type { Grounds } from '../types.ts';
import { doseDecider } from './decide.ts';
import { DoseGuard, type Passed, type Unbacked } from './guard.ts';
import { isLikelyDose } from './is-dose.ts';
import { inPlaceOfDose } from './wording.ts';

/** A reply's Markdown, with words in the place of each dose that neither a health authority nor the user gave. */
export async function* withoutUnbackedDoses(reply: AsyncIterable<string>, grounds: Grounds): AsyncGenerator<string> {
  const guard = new DoseGuard(grounds);
  const isDose = doseDecider(grounds);
  let hidden = 0;

  async function textOf(passed: Passed[]): Promise<string[]> {
    let text = '';
    for (const each of passed) {
      if (typeof each === 'string') text += each;
      else text += (await isDose(each)) ? inPlaceOfDose(detectLanguage(each.around), hidden++ === 0) : each.written;
    }
    return text ? [text] : [];
  }

  try {
    for await (const piece of reply) yield* await textOf(guard.read(piece));
  } catch (error) {
    yield* await textOf(guard.breakOff());
    throw error;
  }
  yield* await textOf(guard.end());
}

/** The same for a recording, which has blocks in place of Markdown. It sends a growing block again when it is whole. */
export async function* withoutRecordedDoses(
  events: AsyncIterable<BlockEvent>,
  grounds: Grounds,
): AsyncGenerator<BlockEvent> {
  const shownOf = ({ written, odds, around }: Unbacked) =>
    isLikelyDose(odds) ? inPlaceOfDose(detectLanguage(around), true) : written;
  const textOf = (passed: Passed[]) => passed.map((each) => (typeof each === 'string' ? each : shownOf(each))).join('');
  const whole = (text: string, guard = new DoseGuard(grounds)) => textOf([...guard.read(text), ...guard.end()]);
  let growing = new DoseGuard(grounds);
  for await (const event of events) {
    if (event.type === 'delta') {
      const text = textOf(growing.read(event.text));
      if (text) yield { ...event, text };
    } else {
      growing = new DoseGuard(grounds);
      yield 'payload' in event ? reviseBlock(event, (text) => whole(text)) : event;
    }
  }
}
