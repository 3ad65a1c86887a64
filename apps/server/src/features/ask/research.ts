import { shortName, type BlockOf, type RequestOf } from '@visual-ai-answer/contract';
import { bareTitle } from '../../evidence/library/classify.ts';
import { isMedical } from '../../evidence/question/intent.ts';
import { isHealthAuthority } from '../../evidence/ranking/web.ts';
import type { Findings, Passage, Subject } from '../../evidence/types.ts';
import type { Writing } from '../answers/writer.ts';
import { asksAboutBackground, withStoryReports } from '../news/follow-up.ts';
import { topicOf } from '../news/search.ts';
import { mayQuote } from './medicine.ts';
import type { AskParts } from './parts.ts';
import { roomForEvidence, turnsOf } from './prompt.ts';
import { SourceList } from './source-list.ts';
import { quoteBlock } from './text-block.ts';
import { comparisonFrom } from './visuals/comparison.ts';
import { sceneOf, type Detail, type Scene } from './visuals/scene.ts';
import { bearsOnTask, stepsFrom } from './visuals/steps.ts';
import { timelineOf } from './visuals/timeline.ts';
import { tripOfferFor } from './visuals/trip-offer.ts';

export type Research = Awaited<ReturnType<typeof research>>;

/** "What happened in Chile", while Chile is in the news, asks for the reports and not for the country's history. */
function withNewsFirst(findings: Findings): Findings {
  const reports = findings.passages.filter(({ story }) => story);
  const topic = reports.length > 0 ? topicOf(findings.question) : undefined;
  if (!topic?.asksForNews) return findings;
  if (topic.asksForHeadlines) return { ...findings, subjects: [], passages: reports };
  const subjects = findings.subjects.filter(({ kind }) => kind !== 'country');
  return { ...findings, subjects, passages: [...new Set([...reports, ...findings.passages])] };
}

function suitsScene(passage: Passage, scene: Scene): boolean {
  const { shape, subjects } = scene;
  if (shape === 'steps') return bearsOnTask(passage, scene);
  // Beside the Nile, the Amazon is not "Amazon (company)".
  const isNamesake = ({ title, citation }: Subject) =>
    passage.title.startsWith(`${bareTitle(title)} (`) && passage.url !== citation.url;
  return shape !== 'comparison' || !subjects.some(isNamesake);
}

/** On medicine, only a health authority may give steps or a dose. */
async function detailOf(scene: Scene, medical: boolean, { library }: AskParts): Promise<Detail | undefined> {
  const guides = scene.findings.passages.filter(({ url }) => !medical || isHealthAuthority(url));
  const detail = (await timelineOf(scene, library)) ?? comparisonFrom(scene) ?? stepsFrom(scene, guides);
  return medical && detail?.passages.some(({ url, text }) => !mayQuote(url, text)) ? undefined : detail;
}

/** Finds the evidence, and shows the sources and the lead quote as soon as they are known. */
export async function research(request: RequestOf<'ask'>, { emit, signal, thread }: Writing, parts: AskParts) {
  const earlier = turnsOf(thread);
  const medical = [request.text, ...earlier.map((turn) => turn.question)].some(isMedical);
  const room = roomForEvidence(request.text, earlier);
  const sources = new SourceList();

  /** What answers before the model speaks: a lead quote, or the verdict of a comparison. */
  let lead: BlockOf<'text'> | undefined;
  function showLead({ passage, sentence }: NonNullable<Findings['lead']>): void {
    if (lead || (medical && !mayQuote(passage.url, sentence))) return;
    sources.add(passage);
    lead = quoteBlock(passage.url, sentence, sources);
    emit({ type: 'sources', sources: sources.all });
    if (lead) emit(lead);
  }

  emit({ type: 'stage', stage: 'searching' });
  const [first] = thread;
  const leavesStory = first?.request.kind === 'news' && asksAboutBackground(request.text, first);
  const storyId = first?.request.kind === 'news' && !leavesStory ? first.request.storyId : undefined;
  const maxChars = Math.min(room, parts.model.evidenceChars);
  const offer = tripOfferFor(request.text, parts.places);
  if (offer) emit(offer);
  // "3 days in Rome" shares no word but the name with what a guide says.
  const text = offer ? `things to do in ${shortName(offer.payload.destination)}` : request.text;
  const { locale } = request;
  const found = await parts.evidence.gather({
    text,
    earlier: leavesStory ? [] : earlier,
    locale,
    maxChars,
    signal,
    onLead: storyId ? undefined : showLead,
  });
  const findings = storyId
    ? withStoryReports(found, await parts.news.followUp(storyId, found.question))
    : withNewsFirst(found);
  if (findings.lead) showLead(findings.lead);

  const scene = await sceneOf(findings, parts.library);
  const detail = await detailOf(scene, medical, parts);
  const detailAt = scene.shape === 'comparison' ? 0 : 1;
  const passages = findings.passages.filter((passage) => suitsScene(passage, scene));
  for (const passage of passages.toSpliced(detailAt, 0, ...(detail?.passages ?? []))) {
    sources.add(passage, room - sources.size);
  }
  emit({ type: 'sources', sources: sources.all });
  const verdict = lead ? undefined : detail?.verdict?.(sources);
  if (verdict) emit(verdict);
  return { ...findings, earlier, medical, sources, lead: lead ?? verdict, verdict, offer, scene, detail };
}
