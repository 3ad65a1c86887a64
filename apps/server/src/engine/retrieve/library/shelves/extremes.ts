/** "The largest planet is Jupiter." for the member that is at either end of its group, and nothing for the others. */
export function extremesOf<Member>(
  member: Member,
  group: Member[],
  measure: (member: Member) => number,
  [least, most]: [least: string, most: string],
  name: string,
): string[] {
  const values = group.map(measure);
  const value = group.includes(member) ? measure(member) : undefined;
  if (value === Math.min(...values)) return [`The ${least} is ${name}.`];
  return value === Math.max(...values) ? [`The ${most} is ${name}.`] : [];
}

/** What people call the holder of such a record: "largest planet" and "biggest planet". */
export function titlesIn(sentence: string): string[] {
  const title = sentence.replace(/^The (.*?)(?: in the Solar System|,| is ).*/, '$1');
  return [title, title.replace('largest', 'biggest')];
}
