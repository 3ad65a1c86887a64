import type { Document } from '../document.ts';

export interface Query {
  /** As it was written, quotes included, less email addresses, phone numbers and `site:` operators. */
  text: string;
  /** For a search engine: `text` with its `site:` operators, or with those of the sites that the user chose. */
  withOperators: string;
  /** The user's (BCP 47), which need not be the language of `text`. */
  locale?: string;
  /** Hosts, each with its subdomains. A provider passes them on if it can; results are held to them either way. */
  sites: { only: string[]; blocked: string[] };
  /** The wording asks about today. */
  aboutNow: boolean;
  /** It is not the first of its search, so a provider that is short of requests may leave it out. */
  isFurther?: boolean;
}

/** Something that can be searched. A new one is a file in this folder and a line in `all.ts`. */
export interface Provider {
  /** Shown to the user when it fails. */
  name: string;
  /**
   * `web`: a search engine. All its results are kept, and come first. The answer waits for the first that delivers.
   * `reference`: one outside site. It is waited for only while no search engine has delivered.
   * `local`: held on this server. It must leave out what is off the topic.
   */
  kind: 'web' | 'reference' | 'local';
  /** Best first. Throws when it fails, so that an empty list always means "no results". A result with `text` is not fetched. */
  search: (query: Query, signal: AbortSignal) => Promise<Document[]>;
  /** Its image search, with the strictest safe search. Each result is a page, with the picture that was found on it. */
  searchPictures?: (query: Query, signal: AbortSignal) => Promise<Document[]>;
  /** The whole of a document of its own, which then need not be fetched as a page. */
  read?: (url: string, signal: AbortSignal) => Promise<Document | undefined>;
}
