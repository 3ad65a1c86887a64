/** The ISO day of a date as pages and search engines state it: "2026-01-05T23:00-05:00", "Mon, 05 Jan 2026 …". */
export function statedDay(stated: string | null | undefined): string | null {
  if (!stated) return null;
  const numeric = /^\s*(\d{4})[-/](\d\d)[-/](\d\d)/.exec(stated)?.slice(1).join('-');
  const worded = /\b(?:\d\d? [a-z]{3,9}|[a-z]{3,9}\.? \d\d?),? \d{4}/i.exec(stated)?.[0];
  const time = Date.parse(numeric ?? `${worded} UTC`);
  // Software writes 1970 or year 1 for a date that it lacks.
  return time > 0 ? new Date(time).toISOString().slice(0, 10) : null;
}
