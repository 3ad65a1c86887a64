export interface Idea {
  title: string;
  detail: string;
}

/** The option in which "More" sends the ideas so far. */
export const earlierIdeasOption = 'earlier';

const listMark = /^ ?(?:[-*+•]|#{1,6}|(?:\*\*)?\d{1,3}[.)])\s+/;

function ideaOf(item: string): Idea {
  const [, title, detail] =
    /^\*{0,2}([^*]{1,120})\*\*\s*[:：–—-]?(.*)$/.exec(item) ?? /^([^:：]{1,80})(?:: |：| [–—-] )(.*)$/.exec(item) ?? [];
  const plain = (text: string) => text.replaceAll('*', '').trim();
  return { title: plain(title ?? item).replace(/[:：]$/, ''), detail: plain(detail ?? '') };
}

/** One idea for each item of a list, or for each line where there is no list, without repeats. Other lines are remarks. */
export function readIdeaList(text: string): { ideas: Idea[]; remarks: string[] } {
  const lines = text.split('\n').filter((line) => /[\p{L}\d]/u.test(line));
  const listed = lines.some((line) => listMark.test(line));
  const ideas: Idea[] = [];
  const remarks: string[] = [];
  for (const line of lines) {
    const last = ideas.at(-1);
    if (!listed || listMark.test(line) || line.startsWith('**')) ideas.push(ideaOf(line.replace(listMark, '')));
    else if (last && (/^\s/.test(line) || !last.detail)) {
      last.detail = `${last.detail} ${line.trim().replace(listMark, '').replaceAll('*', '')}`.trim();
    } else remarks.push(line);
  }
  const titles = ideas.map(({ title }) => title.toLowerCase());
  return { ideas: ideas.filter(({ title }, index) => title && titles.indexOf(title.toLowerCase()) === index), remarks };
}

export const readIdeas = (text: string) => readIdeaList(text).ideas;

export function writeIdeas(ideas: Idea[]): string {
  return ideas.map(({ title, detail }) => (detail ? `- **${title}**: ${detail}` : `- ${title}`)).join('\n');
}
