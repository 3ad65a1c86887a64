/** A stretch of a reply, without the tags in which a model puts each dose. */
export interface Stretch {
  text: string;
  isTagged: boolean;
}

const tags = ['<dose>', '</dose>'];
const anyTag = /(<\/?dose>)/i;

/** Is given a reply piece by piece. In code the tags are someone's XML, and stay. A tag left open ends with its line. */
export function tagReader(): (piece: string, hasEnded?: boolean) => Stretch[] {
  let held = '';
  let line = '';
  let isFenced = false;
  let isTagged = false;

  function read(text: string): Stretch[] {
    const isCode = isFenced || line.split('`').length % 2 === 0;
    if (anyTag.test(text) && !isCode) {
      isTagged = !text.includes('/');
      return [];
    }
    const stretch = { text, isTagged };
    line += text;
    if (text.endsWith('\n')) {
      if (/^\s*```/.test(line)) isFenced = !isFenced;
      [line, isTagged] = ['', false];
    }
    return [stretch];
  }

  return (piece, hasEnded = false) => {
    const text = held + piece;
    const last = /<[^<>]*$/.exec(text)?.[0] ?? '';
    held = !hasEnded && tags.some((tag) => tag.startsWith(last.toLowerCase())) ? last : '';
    const parts = text.slice(0, text.length - held.length).split(anyTag);
    return parts.flatMap((part) => part.match(/[^\n]*\n|[^\n]+/g) ?? []).flatMap(read);
  };
}
