import type { Metrics } from '../../../base/metrics.ts';
import { OutsideError } from '../../../base/net/download.ts';
import type { Document } from '../document.ts';
import { isAllowed } from '../query.ts';
import type { ProviderHealth } from './health.ts';
import type { Provider, Query } from './provider.ts';
import { RESULTS_PER_QUERY } from './web-result.ts';

interface Request {
  provider: Provider;
  query: Query;
  /** Set once it has replied or failed. */
  results?: Document[];
  hasFailed?: boolean;
  /** The provider is resting, as when its quota is spent. */
  isHeldBack?: boolean;
}

interface InquiryParts {
  providers: Provider[];
  health: ProviderHealth;
  metrics: Pick<Metrics, 'sourceFailed'>;
}

const noLongerWanted = new Error('The search has ended');

/** Asks every provider every query at once, and collects the replies as they come. */
export class Inquiry {
  readonly #parts: InquiryParts;
  readonly #requests: Request[];
  readonly #enough = Promise.withResolvers<undefined>();
  readonly #ended = new AbortController();

  constructor(queries: Query[], parts: InquiryParts) {
    this.#parts = parts;
    this.#requests = parts.providers.flatMap((provider) => queries.map((query) => ({ provider, query })));
    for (const request of this.#requests) void this.#send(request);
    this.#review();
  }

  /** Settles when each query has a search engine's results, or every reply that it will get. */
  get enough(): Promise<unknown> {
    return this.#enough.promise;
  }

  /** The names of the providers that failed. A reference site that rests is not missed where a search engine delivered. */
  get failed(): string[] {
    const isSpared = ({ provider, query, isHeldBack }: Request) =>
      isHeldBack && provider.kind === 'reference' && this.#isDelivered(query);
    const failures = this.#requests.filter((request) => request.hasFailed && !isSpared(request));
    return [...new Set(failures.map(({ provider }) => provider.name))];
  }

  /** A list for each reply so far from a provider of this kind. */
  listsFrom(kind: Provider['kind']): Document[][] {
    return this.#requests.flatMap(({ provider, results }) => (provider.kind === kind && results ? [results] : []));
  }

  /** Counts the providers that are still being waited for as failed. */
  giveUp(): void {
    const awaited = this.#awaited();
    for (const request of awaited) this.#fail(request);
    for (const name of new Set(awaited.map(({ provider }) => provider.name))) this.#parts.health.wasSilent(name);
  }

  /** Cancels what is still under way, which is no failure. */
  end(): void {
    if (this.#requests.some(({ results }) => !results)) this.#ended.abort(noLongerWanted);
  }

  #isDelivered(query: Query): boolean {
    return this.#requests.some((each) => each.query === query && each.provider.kind === 'web' && each.results?.length);
  }

  #awaited(): Request[] {
    return this.#requests.filter(({ query, results }) => !results && !this.#isDelivered(query));
  }

  #review(): void {
    if (this.#awaited().length === 0) this.#enough.resolve(undefined);
  }

  #fail(request: Request): void {
    const isCounted = this.#requests.some(({ provider, hasFailed }) => hasFailed && provider === request.provider);
    if (!isCounted) this.#parts.metrics.sourceFailed(request.provider.name);
    request.results = [];
    request.hasFailed = true;
  }

  async #send(request: Request): Promise<void> {
    const { provider, query } = request;
    const { health } = this.#parts;
    try {
      if (health.isPaused(provider.name)) throw new OutsideError('is being left alone');
      const found = await provider.search(query, this.#ended.signal);
      request.results ??= found.filter(({ url }) => isAllowed(url, query.sites)).slice(0, RESULTS_PER_QUERY);
      health.replied(provider.name);
    } catch (error) {
      if (this.#ended.signal.aborted) return;
      this.#fail(request);
      if (error instanceof OutsideError && error.retryAfterMs) health.pause(provider.name, error.retryAfterMs);
      request.isHeldBack = health.isPaused(provider.name);
    }
    this.#review();
  }
}
