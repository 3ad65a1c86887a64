import { ratesSchema } from '@visual-ai-answer/contract';
import type { App } from '../../base/http/app.ts';
import type { RateService } from '../../engine/exact/rates.ts';

export function rateRoutes(app: App, { rates }: { rates: RateService }): void {
  app.get('/rates', { schema: { summary: 'Exchange rates', response: { 200: ratesSchema } } }, () => rates.current());
}
