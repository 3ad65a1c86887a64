import fraunces400 from '@fontsource/fraunces/files/fraunces-latin-400-normal.woff2';
import fraunces600 from '@fontsource/fraunces/files/fraunces-latin-600-normal.woff2';
import fraunces400Extended from '@fontsource/fraunces/files/fraunces-latin-ext-400-normal.woff2';
import fraunces600Extended from '@fontsource/fraunces/files/fraunces-latin-ext-600-normal.woff2';
import inter400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import inter500 from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import inter600 from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import inter400Extended from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import inter500Extended from '@fontsource/inter/files/inter-latin-ext-500-normal.woff2';
import inter600Extended from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';
import subsets from '@fontsource/inter/unicode.json';
import type * as native from './fonts';

const sans = 'Inter, system-ui, sans-serif';
const serif = 'Fraunces, Georgia, serif';

export const faces = {
  regular: { fontFamily: sans, fontWeight: '400' },
  italic: { fontFamily: sans, fontStyle: 'italic' },
  medium: { fontFamily: sans, fontWeight: '500' },
  semibold: { fontFamily: sans, fontWeight: '600' },
  serif: { fontFamily: serif, fontWeight: '400' },
  serifBold: { fontFamily: serif, fontWeight: '600' },
  mono: { fontFamily: 'ui-monospace, monospace' },
} satisfies Record<keyof typeof native.faces, unknown>;

/** Follows the browser's text size setting. */
export function textUnits(points: number): string {
  return `${points / 16}rem`;
}

export function fontUnits(points: number, mostScale?: number): string {
  return mostScale ? `min(${textUnits(points)}, ${points * mostScale}px)` : textUnits(points);
}

let scale: number | undefined;

export const useTextScale: typeof native.useTextScale = () => textScale();

// Read once, because asking makes the browser work out every style.
function textScale(): number {
  return (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);
}

// A tenth of the size of the phone's font files. The extended sets load only when a page uses them.
const files = [
  ['Inter', '400', inter400, inter400Extended],
  ['Inter', '500', inter500, inter500Extended],
  ['Inter', '600', inter600, inter600Extended],
  ['Fraunces', '400', fraunces400, fraunces400Extended],
  ['Fraunces', '600', fraunces600, fraunces600Extended],
] as const;

export function loadFonts(): Promise<unknown> {
  return Promise.all(
    files.map(([family, weight, latin, extended]) => {
      const face = new FontFace(family, `url(${latin})`, { weight, unicodeRange: subsets.latin });
      const options = { weight, unicodeRange: subsets['latin-ext'], display: 'swap' } as const;
      document.fonts.add(new FontFace(family, `url(${extended})`, options));
      document.fonts.add(face);
      return face.load();
    }),
  );
}
