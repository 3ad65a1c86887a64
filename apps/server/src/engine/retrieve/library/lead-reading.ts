import { findLead } from '../ranking/lead.ts';
import type { Query } from '../ranking/query.ts';
import { extremeLead, recordLead } from '../ranking/record-lead.ts';
import { surnameStrength } from './classify.ts';
import type { Reading } from './passages.ts';

/** The text to quote, and its sentence: from a record first, then from what the question names, then from the rest. */
export function leadOf(query: Query, readings: Reading[], named: Reading[]) {
  const introduction = ({ candidate }: Reading) =>
    candidate.chunks.find(({ isLead }) => isLead)?.sentences.map(({ text }) => text) ?? [];
  // A record of the named country, city or element speaks for it as well as its article does.
  const recordOf = ({ candidate: { link, document } }: Reading) =>
    readings
      .filter(({ candidate }) => candidate.document.form === 'record' && candidate.link?.mention === link?.mention)
      .filter(
        ({ candidate }) =>
          candidate.document === document ||
          (candidate.document.importance > 0.3 && (candidate.link?.strength ?? 0) >= 0.8 && document.kind !== 'person'),
      )
      .sort((a, b) => b.candidate.document.importance - a.candidate.document.importance)
      .slice(0, 1);
  const records = named.flatMap(recordOf);
  // "Peru" in "the languages of Peru" is part of an article's name, and the country's record still answers.
  const countries = readings.filter(({ candidate }) => candidate.link && candidate.document.kind === 'country');
  for (const reading of new Set([...records, ...countries])) {
    const sentence = recordLead(query, introduction(reading), reading.candidate.link?.mention.terms ?? []);
    if (sentence) return { reading, sentence };
  }
  for (const reading of readings.filter(({ candidate }) => candidate.document.form === 'record')) {
    const sentence = extremeLead(query, introduction(reading));
    if (sentence) return { reading, sentence };
  }

  // A bare surname is sure enough when nobody else of note has it.
  const hasNoRival = ({ candidate: own }: Reading) =>
    !readings.some(
      ({ candidate: other }) =>
        other !== own &&
        other.link?.mention === own.link?.mention &&
        other.document.importance > own.document.importance * 0.7,
    );
  for (const reading of new Set([...named, ...records, ...readings])) {
    const { document, link } = reading.candidate;
    const isNamed = named.includes(reading) && ((link?.strength ?? 0) > surnameStrength || hasNoRival(reading));
    // Two letters stand for too many things.
    if (link && link.mention.key.length < 3 && link.strength < 0.8 && document.importance < 0.6) continue;
    const isOwn = isNamed || records.includes(reading);
    if (link && !isOwn && named.some(({ candidate }) => candidate.link?.mention === link.mention)) continue;
    const sentence = findLead(query, {
      title: document.title,
      sentences: introduction(reading),
      deeper: reading.candidate.chunks.flatMap(({ isLead, sentences }) =>
        isLead ? [] : sentences.map(({ text }) => text),
      ),
      namedBy: isOwn ? (link?.mention.terms ?? []) : [],
      defines: !isOwn || isNamed,
      kind: document.kind,
      isUnasked: !isOwn,
    });
    if (sentence) return { reading, sentence };
  }
  return undefined;
}
