import { shorten } from '../../base/language/sentences.ts';
import { terms, words } from '../../base/language/words.ts';
import type { Document, Finding } from './document.ts';
import { INLINE_CHARS, type Pages } from './pages/pages.ts';
import type { Inquiry } from './providers/inquiry.ts';
import type { Query } from './providers/provider.ts';
import { RESULTS_PER_QUERY } from './providers/web-result.ts';
import { freshnessOf } from './rank/freshness.ts';
import { mergeLists, pageKey } from './rank/merge-lists.ts';
import { pickPassages } from './rank/passages.ts';

interface Entry {
  /** As its provider gave it. */
  found: Document;
  /** From a search engine, as against the library, Wikipedia or the news. */
  isFromWeb: boolean;
  page?: Document;
  loading?: Promise<Document>;
}

/** With less room than this each, fewer results say more. */
const CHARS_PER_RESULT = { quick: 450, patient: 1_000 };
const FEWEST_RESULTS = 3;
const RESULTS_PER_FURTHER_QUERY = 4;
const OTHERS = { alone: 6, besideWeb: 2, weightBesideWeb: 0.5, snippetCharsBesideWeb: 500 };
/** What each place further down a search engine's list costs a page. */
const PLACE_COST = 0.03;
/** A title that is less of the query than this is only mentioned in it. */
const LEAST_TITLE_SHARE = 0.5;

const phraseOf = (text: string) => ` ${words(text).join(' ')} `;

function documentOf({ found, page }: Entry): Document {
  if (!page) return found;
  const pictures = [...(page.pictures ?? []), ...(found.pictures ?? [])];
  return { ...page, ...found, text: page.text, date: found.date ?? page.date, pictures };
}

/** Short enough neither to crowd out the web's results nor to wait for a worker. */
function abridged(document: Document): Document {
  const snippet = document.snippet && shorten(document.snippet, OTHERS.snippetCharsBesideWeb);
  return { ...document, snippet, text: document.text.slice(0, INLINE_CHARS) };
}

/** What one search has found, in the order in which it is numbered. Nothing that is admitted is dropped again. */
export class Results {
  readonly #entries = new Map<string, Entry>();
  readonly #queries: Query[];
  readonly #maxChars: number;
  readonly #now: Date;
  /** How many results it can hold. */
  readonly #room: number;

  constructor(queries: Query[], maxChars: number, now: Date, patient = false) {
    this.#queries = queries;
    this.#maxChars = maxChars;
    this.#now = now;
    this.#room = Math.max(FEWEST_RESULTS, Math.floor(maxChars / CHARS_PER_RESULT[patient ? 'patient' : 'quick']));
  }

  get documents(): Document[] {
    return Array.from(this.#entries.values(), documentOf);
  }

  get aboutNow(): boolean {
    return this.#freshnessOf(this.documents).aboutNow;
  }

  /** Takes in what the providers have delivered since the last call, as far as there is room: the web's first. */
  admit(inquiry: Pick<Inquiry, 'listsFrom'>, withDoubtful = false): void {
    const web = mergeLists(inquiry.listsFrom('web'));
    const most = Math.min(this.#room, RESULTS_PER_QUERY + (this.#queries.length - 1) * RESULTS_PER_FURTHER_QUERY);
    const best = this.#freshnessOf(web).newFirst(web, (found) => found);
    for (const found of web) if (best.indexOf(found) < most) this.#add({ found, isFromWeb: true });

    const libraryIsAlone = web.length === 0 && inquiry.listsFrom('reference').flat().length === 0;
    const isWanted = (found: Document) =>
      found.isDoubtful ? withDoubtful && libraryIsAlone : web.length === 0 || found.story || this.#isNamed(found);
    const mostOthers = web.length > 0 ? OTHERS.besideWeb : OTHERS.alone * this.#queries.length;
    let others = [...this.#entries.values()].filter(({ isFromWeb }) => !isFromWeb).length;
    for (const found of mergeLists([...inquiry.listsFrom('reference'), ...inquiry.listsFrom('local')])) {
      const { wiki, point, story, licence } = found;
      const same = this.#entries.get(pageKey(found));
      if (same) same.found = { wiki, point, story, licence, ...same.found };
      else if (isWanted(found) && others++ < mostOthers) this.#add({ found, isFromWeb: false });
    }
  }

  /** Offers `read` the results that have no text yet, best first. The promises never reject. */
  load(read: (url: string) => Promise<Document> | undefined): Promise<Document>[] {
    const unread = [...this.#entries.values()].filter(({ found }) => !found.text);
    return this.#freshnessOf(this.documents)
      .newFirst(unread, documentOf)
      .flatMap((entry) => {
        const end = (page?: Document) => documentOf(Object.assign(entry, { page, loading: undefined }));
        return (entry.loading = read(entry.found.url)?.then(end, () => end())) ?? [];
      });
  }

  /** The passages of what has been read by now. */
  async findings({ chunksOf }: Pick<Pages, 'chunksOf'>): Promise<Finding[]> {
    const entries = [...this.#entries.values()];
    const freshness = this.#freshnessOf(this.documents);
    const hasWeb = entries.some(({ isFromWeb }) => isFromWeb);
    const results = await Promise.all(
      entries.map(async (entry, place) => {
        const [whole, isAside] = [documentOf(entry), hasWeb && !entry.isFromWeb];
        const document = isAside ? abridged(whole) : whole;
        const weight = (isAside ? OTHERS.weightBesideWeb : 1 / (1 + PLACE_COST * place)) * freshness.worthOf(whole);
        return {
          whole,
          document,
          weight,
          loading: entry.loading,
          chunks: await chunksOf((!isAside && entry.page) || document),
        };
      }),
    );
    const passages = pickPassages(
      results,
      this.#queries.map(({ text }) => text),
      this.#maxChars,
    );
    const findings = results.map(({ whole, loading }, at) => ({
      document: whole,
      loading,
      passage: passages[at] ?? '',
    }));
    return freshness.newFirst(findings, ({ document }) => document);
  }

  #add(entry: Entry): void {
    const key = pageKey(entry.found);
    if (this.#entries.size < this.#room && !this.#entries.has(key)) this.#entries.set(key, entry);
  }

  /** An encyclopaedia has some article with any question's words. Beside the web, only one that is asked for adds to it. */
  #isNamed({ title }: Document): boolean {
    const name = phraseOf(title.replace(/ \(.*|,.*/, ''));
    return this.#queries.some(
      ({ text }) => phraseOf(text).includes(name) && terms(name).length >= terms(text).length * LEAST_TITLE_SHARE,
    );
  }

  #freshnessOf(documents: Document[]) {
    return freshnessOf(
      documents,
      this.#queries.some(({ aboutNow }) => aboutNow),
      this.#now,
    );
  }
}
