import type { Place } from '@visual-ai-answer/contract';
import { openPage } from './browser';

/** A phone hands this address to its maps app, and a desktop shows it in a tab. */
export async function openInMaps({ lat, lon }: Place): Promise<void> {
  openPage(`https://www.google.com/maps/search/?api=1&query=${lat}%2C${lon}`);
}
