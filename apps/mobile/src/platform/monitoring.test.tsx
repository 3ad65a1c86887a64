import { sendReport } from './crash-reports';
import { recordCrash, recordDroppedBlock, recordSlowFirstContent } from './monitoring';

jest.mock('./crash-reports');
const reports = () =>
  jest.mocked(sendReport).mock.calls.map(([name, error]) => `${name} ${error.message} ${error.stack}`);
beforeEach(() => jest.clearAllMocks());

it('reports where a crash happened, but nothing that a user may have typed', () => {
  recordCrash(new TypeError('Cannot read "am I pregnant\n   at home"'));
  recordDroppedBlock('am I pregnant');
  expect(reports()).toEqual([
    expect.stringMatching(/TypeError[^]*monitoring\.test/),
    expect.stringContaining('unknown'),
  ]);
  expect(reports().join()).not.toMatch(/pregnant|at home/);
});

it('reports first content only when it took over a second', () => {
  recordSlowFirstContent(1_000, 'ask');
  recordSlowFirstContent(1_400, 'ask');
  expect(reports()).toEqual([expect.stringContaining('SlowFirstContent ask: 1400 ms')]);
});
