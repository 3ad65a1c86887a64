import type * as native from './dropped-files';
import { pickedFileOf } from './picked-files.web';

export const watchDroppedFiles: typeof native.watchDroppedFiles = ({ onFiles, onHover }) => {
  const controller = new AbortController();
  const on = <Name extends keyof DocumentEventMap>(name: Name, listener: (event: DocumentEventMap[Name]) => void) =>
    document.addEventListener(name, listener, { signal: controller.signal });

  function take(event: Event, data: DataTransfer | null) {
    if (!data?.files.length) return;
    event.preventDefault();
    onFiles(Array.from(data.files, pickedFileOf));
  }

  on('paste', (event) => {
    // A word processor copies a picture of the selection along with its text, and the text is what was meant.
    const isText = ['text/plain', 'text/html'].every((type) => event.clipboardData?.types.includes(type));
    if (!isText) take(event, event.clipboardData);
  });
  on('dragover', (event) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    onHover(true);
  });
  on('dragleave', ({ relatedTarget }) => {
    if (!relatedTarget) onHover(false);
  });
  on('drop', (event) => {
    onHover(false);
    take(event, event.dataTransfer);
  });
  return () => controller.abort();
};
