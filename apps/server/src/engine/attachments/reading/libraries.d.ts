// The parts that are used of two packages whose types cannot be imported.

declare module 'heic-decode' {
  interface Size {
    width: number;
    height: number;
  }
  type Images = (Size & { decode(): Promise<Size & { data: Uint8ClampedArray }> })[] & { dispose(): void };
  const decode: { all(file: { buffer: Uint8Array }): Promise<Images> };
  export default decode;
}

declare module 'tesseract-wasm' {
  export interface TextItem {
    text: string;
    /** From 0 to 1. */
    confidence: number;
    flags: number;
    rect: Record<'left' | 'top' | 'right' | 'bottom', number>;
  }
  export interface OCREngine {
    loadModel(model: Uint8Array): void;
    loadImage(rgba: { data: Uint8Array; width: number; height: number }): void;
    setVariable(name: string, value: string): void;
    getTextBoxes(unit: 'word' | 'line'): TextItem[];
    clearImage(): void;
  }
  export const layoutFlags: { StartOfLine: number; EndOfLine: number };
  export function createOCREngine(options: { wasmBinary: Uint8Array }): Promise<OCREngine>;
}
