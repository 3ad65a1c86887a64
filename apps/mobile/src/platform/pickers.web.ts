import { attachmentFormats } from '@visual-ai-answer/contract';
import type { PickedFile } from '../data/environment.ts';
import { pickedFileOf } from './picked-files.web';
import type * as native from './pickers';

const accepted = Object.values(attachmentFormats).flatMap(({ endings, types }) => [
  ...endings.map((ending) => `.${ending}`),
  ...types,
]);

function choose(attributes: Record<string, string>): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari sends no event to an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], pickedFileOf));
      input.remove();
    };
    input.click();
  });
}

// A phone's browser offers the photo library in its file chooser. A computer's has no camera to offer.
export const pickers: typeof native.pickers = {
  ...(matchMedia('(pointer: coarse)').matches && {
    camera: () => choose({ accept: 'image/*', capture: 'environment' }),
  }),
  files: () => choose({ accept: accepted.join(), multiple: '' }),
};
