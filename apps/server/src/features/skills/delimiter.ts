/** The tags of one prompt: the one around the user's text, and the one that the model puts around its result. */
export interface Tags {
  text: string;
  result: string;
}

/** A tag that the material does not hold, so that the material can neither open nor close it. */
export function freeTag(name: string, material: string): string {
  const taken = new Set(material.toLowerCase().match(new RegExp(`${name}\\d*(?=>)|(?<=<)${name}\\d*`, 'g')));
  let tag = name;
  for (let n = 2; taken.has(tag); n++) tag = `${name}${n}`;
  return tag;
}

export const between = (tag: string, text: string) => `<${tag}>\n${text}\n</${tag}>`;

function inside(reply: string, tag: string): string {
  // A tag in code is one that the reply talks about.
  const opening = new RegExp(`^ *<${tag}>`, 'im').exec(reply) ?? new RegExp(`(?<!\`)<${tag}>`, 'i').exec(reply);
  const rest = opening ? reply.slice(opening.index + opening[0].length) : reply;
  const closing = [...rest.matchAll(new RegExp(`</${tag}>(?!\`)`, 'gi'))].at(-1);
  const result = rest.slice(0, closing?.index).replace(new RegExp(`\\n?</${tag}>\\s*<${tag}>\\n?`, 'gi'), '\n\n');
  return closing && !result.trim() ? rest.slice(closing.index + closing[0].length) : result;
}

/**
 * What the model put between the result's tags, or the whole reply if it used none. Small models answer in the tags
 * that they were given, which then count the same.
 */
export function resultIn(reply: string, tags: Tags): string {
  const result = inside(reply, tags.result).trim();
  return result.startsWith(`<${tags.text}>`) ? inside(result, tags.text).trim() : result;
}

/** The same for a reply that is still coming. Only what may be the start of a tag is held back. */
export function resultSoFar(reply: string, tags: Tags): string {
  const tail = reply.slice(Math.max(0, reply.lastIndexOf('<'))).toLowerCase();
  const mayBeTag = [tags.result, tags.text].some((tag) => `<${tag}`.startsWith(tail) || `</${tag}`.startsWith(tail));
  return resultIn(mayBeTag ? reply.slice(0, reply.length - tail.length) : reply, tags);
}
