import { newsStoriesSchema } from '@visual-ai-answer/contract';
import type { App } from '../../base/http/app.ts';
import type { Services } from '../../services.ts';

export function newsRoutes(app: App, { news }: Services): void {
  const schema = { summary: 'Today’s stories, best first', response: { 200: newsStoriesSchema } };
  app.get('/news', { schema }, () => news.today());
}
