import { currencyNames, type Rates } from '@visual-ai-answer/contract';
import { expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../../../testing/loopback.ts';
import { startServer } from '../../../testing/server.ts';
import { DAY } from '../../base/time.ts';
import { bundledRates } from '../../engine/exact/rates.ts';

test('the bundled table has every currency that can be picked', () => {
  expect(Object.keys(bundledRates.rates).sort()).toEqual(Object.keys(currencyNames).sort());
});

test('rates are refreshed once a day, and a bad reply keeps the old ones with their date', async () => {
  const quotesAt = (rate: number) =>
    Object.keys(currencyNames).flatMap((quote) =>
      quote === 'ZAR' ? [] : { date: '2030-01-01', base: 'USD', quote, rate },
    );
  let reply: unknown = '<html>Bad gateway</html>';
  const frankfurter = await listenOnLoopback((_request, response) => response.end(JSON.stringify(reply)));
  const server = await startServer({ RATES_URL: frankfurter.url });
  onTestFinished(async () => void (await Promise.all([server.close(), frankfurter.close()])));
  const ana = await server.signIn();
  async function afterRefresh(): Promise<Rates> {
    await server.services.rates.refresh();
    return ana.json('/rates');
  }

  expect(await afterRefresh()).toEqual(bundledRates);
  reply = quotesAt(2);
  const fresh = await afterRefresh();
  expect(fresh.rates).toMatchObject({ EUR: 2, ZAR: bundledRates.rates.ZAR });
  expect(fresh.fetchedAt > bundledRates.fetchedAt).toBe(true);
  const dayOf = ({ fetchedAt }) =>
    new Date(fetchedAt).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
  const saidOf = async (question: string) => (await ana.ask(question)).answer.blocks[0].payload.text;
  expect(await saidOf('5 dollars in euros')).toContain(`€10**, at the rate of ${dayOf(fresh)}`);
  expect(await saidOf('5 dollars in rand')).toContain(dayOf(bundledRates));
  reply = quotesAt(3);
  expect(await afterRefresh()).toEqual(fresh);
  server.skipTime(DAY);
  expect((await afterRefresh()).rates.EUR).toBe(3);
});
