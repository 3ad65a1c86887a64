import { hasContent, type Answer } from '../answer.ts';
import type { Block } from '../blocks/block.ts';
import type { SkillName } from '../skills.ts';
import type { Source } from '../source.ts';
import type { Part } from './part.ts';
import { tripOutline } from './trip.ts';

/** What may be shown to someone else: one turn, without a skill's input or a trip's origin. */
export interface Outline {
  title: string;
  parts: Part[];
  sources: Source[];
  /** What a reader should know about how it was made. */
  notes: string[];
  /** False for a skill's result, in which `[1]` is the writer's own text. */
  cited: boolean;
}

const skillTitles: Record<SkillName, string> = {
  rephrase: 'Rephrased text',
  write: 'Draft',
  summarize: 'Summary',
  translate: 'Translation',
  explain: 'Explanation',
  proofread: 'Proofread text',
  brainstorm: 'Ideas',
};

function partsOf(block: Block): Part[] {
  switch (block.type) {
    case 'text':
      return [{ type: 'text', ...block.payload }];
    case 'photo':
      return [{ type: 'photo', photo: block.payload, title: block.payload.title }];
    case 'map': {
      const links = block.payload.markers.map(({ label, lat, lon }) => ({
        label,
        url: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}`,
        detail: 'Map',
      }));
      return [{ type: 'links', links }];
    }
    case 'timeline':
      return [{ type: 'timeline', events: block.payload.events }];
    case 'comparison':
      return [{ type: 'table', ...block.payload }];
    case 'steps':
      return [{ type: 'steps', steps: block.payload.steps }];
    case 'story':
      return [{ type: 'facts', facts: [{ label: block.payload.publisher, value: block.payload.title }] }];
    case 'coverage': {
      const links = block.payload.outlets.flatMap(({ publisher, articles }) =>
        articles.map(({ title, url }) => ({ label: title, url, detail: publisher })),
      );
      return [{ type: 'links', links }];
    }
    case 'facts':
      return [{ type: 'facts', facts: block.payload.facts }];
    case 'result':
      return [{ type: 'facts', facts: [block.payload] }];
    case 'weather': {
      const { place, localTime, unit, now, days } = block.payload;
      const degrees = (value: number) => `${Math.round(value)} °${unit}`;
      const current = { label: `${place}, ${localTime.replace('T', ' ')}`, value: degrees(now.temperature) };
      const coming = days.map((day) => ({ label: day.date, value: `${Math.round(day.low)} to ${degrees(day.high)}` }));
      return [{ type: 'facts', facts: [current, ...coming] }];
    }
    case 'help': {
      const facts = block.payload.contacts.map(({ label, phone, url }) => ({ label, value: phone ?? url ?? '' }));
      return [
        { type: 'text', text: block.payload.text },
        { type: 'facts', facts },
      ];
    }
    // The rest, such as the offer to plan a trip, only work inside the app.
    default:
      return [];
  }
}

export function outlineOf(answer: Answer): Outline {
  const { request, sources, status } = answer;
  const unfinished = status === 'complete' ? [] : ['This answer is incomplete.'];
  if (request.kind === 'trip') {
    const { notes, ...trip } = tripOutline(request.trip, answer);
    return { ...trip, sources: [], notes: [...unfinished, ...notes], cited: false };
  }

  const parts = answer.blocks.filter(hasContent).flatMap((block): Part[] => {
    const content = partsOf(block);
    return block.title && content.length > 0 ? [{ type: 'heading', text: block.title }, ...content] : content;
  });
  if (request.kind === 'skill') {
    const notes = [...unfinished, 'Written by AI'];
    return { title: skillTitles[request.skill], parts, sources, notes, cited: false };
  }
  const computed = answer.blocks.some((block) => block.type === 'result');
  const unsourced = sources.length === 0 && !computed ? ['Written by AI, no sources found'] : [];
  const notes = [...unfinished, ...unsourced, ...answer.notices.map((notice) => notice.message)];
  return { title: answer.title, parts, sources, notes, cited: true };
}
