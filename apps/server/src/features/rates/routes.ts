import { ratesSchema } from '@visual-ai-answer/contract';
import type { App } from '../../base/http/app.ts';
import type { Services } from '../../services.ts';

export function rateRoutes(app: App, { rates }: Services): void {
  app.get('/rates', { schema: { summary: 'Exchange rates', response: { 200: ratesSchema } } }, () => rates.current());
}
