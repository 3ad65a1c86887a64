import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  blockDropped: () => void;
  claimUnfound: () => void;
  sourceFailed: (source: string) => void;
}

export type ServerMetrics = ReturnType<typeof createMetrics>;

export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];

  const counter = (name: string, help: string, ...labelNames: string[]) =>
    new Counter({ name, help, labelNames, registers });
  const dropped = counter('answer_blocks_dropped_total', 'Blocks that failed validation');
  const unfound = counter('answer_claims_unfound_total', 'Claims that the sources did not bear out');
  const failures = counter('source_failures_total', 'Failed or late replies of evidence sources', 'source');
  const answers = counter('answers_total', 'Answers by how they ended', 'kind', 'outcome');
  const requests = counter('http_requests_total', 'HTTP requests', 'method', 'route', 'status');
  const running = new Gauge({ name: 'answers_running', help: 'Answers being written by this server', registers });
  const firstContent = new Histogram({
    name: 'answer_first_content_seconds',
    help: 'Time from the request to the first block with content',
    labelNames: ['kind'],
    buckets: [0.05, 0.1, 0.25, 0.5, 0.75, 1, 1.5, 2.5, 5, 10, 20],
    registers,
  });

  return {
    registry,
    watchProcess: () => collectDefaultMetrics({ register: registry, eventLoopMonitoringPrecision: 100 }),
    blockDropped: () => dropped.inc(),
    claimUnfound: () => unfound.inc(),
    sourceFailed: (source: string) => failures.inc({ source }),
    answerEnded: (kind: string, outcome: string) => answers.inc({ kind, outcome }),
    answersRunning: (count: number) => running.set(count),
    firstContent: (kind: string, ms: number) => firstContent.observe({ kind }, ms / 1000),
    requestServed: (labels: { method: string; route: string; status: number }) => requests.inc(labels),
  };
}
