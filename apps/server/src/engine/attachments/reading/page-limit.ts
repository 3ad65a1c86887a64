import { Unreadable } from '../../retrieve/unreadable.ts';

export function requirePages(count: number, most: number): void {
  if (count > most)
    throw new Unreadable(`it has ${count.toLocaleString('en')} pages, and the limit is ${most} pages`, 'file_too_long');
}
