import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

const ALIGNMENT = 32;
/** Q8_0 keeps this many weights as bytes under one 16-bit scale. */
const BLOCK = 32;
const TYPES = { f32: 0, q8: 8 };

const u32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const u64 = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const text = (value: string) => Buffer.concat([u64(Buffer.byteLength(value)), Buffer.from(value)]);
const list = (type: number, length: number, items: ArrayBufferView) => [u32(9), u32(type), u64(length), items];
const paddingAfter = (bytes: number) => (ALIGNMENT - (bytes % ALIGNMENT)) % ALIGNMENT;

/** A value of the metadata, after its type. */
export const typed = {
  count: (value: number) => [u32(4), u32(value)],
  real: (value: number) => [u32(6), Float32Array.of(value)],
  flag: (value: boolean) => [u32(7), Uint8Array.of(Number(value))],
  text: (value: string) => [u32(8), text(value)],
  bytes: (values: Uint8Array) => list(0, values.length, values),
  integers: (values: number[]) => list(5, values.length, Int32Array.from(values)),
  reals: (values: number[]) => list(6, values.length, Float32Array.from(values)),
  texts: (values: string[]) => list(8, values.length, Buffer.concat(values.map(text))),
};

export interface Tensor {
  name: string;
  /** The length of a row first. */
  shape: number[];
  type: keyof typeof TYPES;
  /** In parts of whole rows, so that a large tensor is never in memory at once. */
  read: () => Iterable<Float32Array>;
}

function quantized(weights: Float32Array): Uint8Array {
  const out = new DataView(new ArrayBuffer((weights.length / BLOCK) * (BLOCK + 2)));
  for (let from = 0, at = 0; from < weights.length; from += BLOCK, at += BLOCK + 2) {
    const block = weights.subarray(from, from + BLOCK);
    const scale = block.reduce((most, weight) => Math.max(most, Math.abs(weight)), 0) / 127;
    out.setFloat16(at, scale, true);
    block.forEach((weight, index) => out.setInt8(at + 2 + index, Math.round(weight / scale)));
  }
  return new Uint8Array(out.buffer);
}

function* partsOf(metadata: Record<string, ArrayBufferView[]>, tensors: Tensor[]): Generator<ArrayBufferView> {
  const sizeOf = ({ shape, type }: Tensor) => shape.reduce((a, b) => a * b) * (type === 'q8' ? (BLOCK + 2) / BLOCK : 4);
  const entries = Object.entries(metadata);
  const head: ArrayBufferView[] = [Buffer.from('GGUF'), u32(3), u64(tensors.length), u64(entries.length)];
  head.push(...entries.flatMap(([key, value]) => [text(key), ...value]));
  let offset = 0;
  for (const tensor of tensors) {
    head.push(
      text(tensor.name),
      u32(tensor.shape.length),
      ...tensor.shape.map(u64),
      u32(TYPES[tensor.type]),
      u64(offset),
    );
    offset += sizeOf(tensor) + paddingAfter(sizeOf(tensor));
  }
  yield* head;
  yield new Uint8Array(paddingAfter(head.reduce((sum, { byteLength }) => sum + byteLength, 0)));
  for (const tensor of tensors) {
    for (const weights of tensor.read()) yield tensor.type === 'q8' ? quantized(weights) : weights;
    yield new Uint8Array(paddingAfter(sizeOf(tensor)));
  }
}

/** Writes a model in llama.cpp's format. */
export function writeGguf(path: string, metadata: Record<string, ArrayBufferView[]>, tensors: Tensor[]): Promise<void> {
  return pipeline(partsOf(metadata, tensors), createWriteStream(path));
}
