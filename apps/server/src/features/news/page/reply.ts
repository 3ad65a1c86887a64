const kinds = ['point', 'event', 'differ', 'background', 'ask'] as const;

export interface ReplyLine {
  kind: (typeof kinds)[number];
  text: string;
}

const listMark = /^\s*(?:(?:[-*+•>]|\d{1,2}[.)])\s+)*/;
const label = new RegExp(String.raw`^[*_]*(${kinds.join('|')})\w{0,5}(?: \d)?[*_]* ?[:：](?:[*_]+(?=\s))?\s*`, 'i');

/** A line with no label is a key point, so a model that just writes a list still gives those. */
function lineOf(written: string): ReplyLine[] {
  const line = written.replace(listMark, '').trim();
  const [head = '', name = ''] = label.exec(line) ?? [];
  const text = line.slice(head.length);
  if (!/[\p{L}\d]/u.test(text) || /^(?:#|```|::)|[:：]\**$/.test(text)) return [];
  return [{ kind: kinds.find((kind) => kind === name.toLowerCase()) ?? 'point', text }];
}

/** The model's reply, each line as soon as it is whole. */
export async function* replyLines(pieces: AsyncIterable<string>): AsyncGenerator<ReplyLine> {
  let unfinished = '';
  for await (const piece of pieces) {
    const lines = (unfinished + piece).split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines.flatMap(lineOf);
  }
  yield* lineOf(unfinished);
}
