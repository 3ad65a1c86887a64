const LONGEST_NAME_WORDS = 4;
const COMPARATIVE = String.raw`(?:(?:more|less) \w+|\w+er|worse)`;

/** Each captures what is compared, in order. */
const frames = [
  /\b(?:differences?|comparison|choose|choosing) (?:between|of) (.+) and (.+)$/,
  /^how (?:do|are) (.+) and (.+?) (?:compare|differ|different)\b/,
  /^(?:how (?:does|do|is|are) )?(.+?) (?:compared?|differs?|different) (?:to|with|from|than) (.+)$/,
  /^compare (.+) (?:and|with|to|vs\.?) (.+)$/,
  new RegExp(String.raw`^(?:is|are|was|were) (.+?) ${COMPARATIVE} than (.+)$`),
  /^(.+) and (.+?):? (?:differences?|compared|comparison)$/,
  /^(?:which|who|what)\b[^,:?]*[,:?] (.+) or (.+)$/,
  new RegExp(String.raw`^(?:which|who|what)(?:'s| \w+){1,3}? ${COMPARATIVE} (.+) or (.+)$`),
  new RegExp(String.raw`^(?:is|are|was|were) (.+) or (.+?) ${COMPARATIVE}$`),
  /^(?:should i (?:go to|\w+) )?(.+) (?:or|vs?\.?|versus) (.+?)(?:(?:[,:?]| -)? (?:which|who|what|for)\b.*|[,:?] .*)?$/,
].map(({ source }) => new RegExp(source, 'i'));

/** The names of the two or three things that a question compares, as far as its wording tells. */
export function sidesOf(question: string): string[] {
  const text = question
    .slice(0, 200)
    .replaceAll('’', "'")
    .replace(/[\s?.!]+$/, '');
  const [, ...sides] = frames.map((frame) => frame.exec(text)).find(Boolean) ?? [];
  const names = sides
    .flatMap((side) => side.split(/,? (?:vs\.?|versus|or) /i))
    .map((side) => side.replace(/^(?:the|an?) |,$/gi, ''))
    .slice(0, 3);
  return names.every((name) => name.split(' ').length <= LONGEST_NAME_WORDS) ? names : [];
}
