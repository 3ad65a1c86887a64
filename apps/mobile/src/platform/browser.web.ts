export function openPage(url: string): void {
  window.open(url, '_blank', 'noopener,noreferrer');
}
