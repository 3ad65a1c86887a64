import { z } from 'zod';
import { claimSchema } from '../claims.ts';
import { typesetSchema } from '../markdown/typeset.ts';
import type { BlockPart, Part } from '../outline/part.ts';
import type { Photo } from '../primitives.ts';
import type { BlockDefinition, EditText } from './define.ts';
import * as definitions from './types/index.ts';

export type BlockType = keyof typeof definitions;

/** A phone number in a block's words that source `n` also gives. */
const callableSchema = z.object({
  /** As the block writes it. */
  text: z.string().min(1),
  dial: z.string().regex(/^\+?\d+$/),
  n: z.int().positive(),
  /** As the source writes it. */
  quote: z.string(),
});
export type Callable = z.infer<typeof callableSchema>;

function schemaOf<Type extends BlockType>(type: Type) {
  return z.object({
    type: z.literal(type),
    id: z.string().min(1),
    icon: z.string(),
    /** The heading of the section that this block starts. */
    title: z.string().optional(),
    payload: definitions[type].payload as (typeof definitions)[Type]['payload'],
    sourceRefs: z.array(z.int().positive()),
    /** Present once the block's claims have been checked against the sources. */
    claims: z.array(claimSchema).optional(),
    phones: z.array(callableSchema).optional(),
    /** The model is still writing it. It is sent once more, whole and without this. */
    growing: z.boolean().optional(),
    /** The ISO 639-1 code of its words, for reading aloud. */
    language: z.string().optional(),
    ...typesetSchema.shape,
  });
}
type Schema = { [Type in BlockType]: ReturnType<typeof schemaOf<Type>> }[BlockType];

const schemas = (Object.keys(definitions) as BlockType[]).map(schemaOf) as [Schema, ...Schema[]];

export const blockSchema = z.discriminatedUnion('type', schemas);
export type Block = z.infer<typeof blockSchema>;
export type BlockOf<Type extends BlockType> = Extract<Block, { type: Type }>;

export function definitionOf({ type }: Block) {
  return definitions[type] as BlockDefinition<z.ZodType>;
}

export function partsOf(block: Block): BlockPart[] {
  return definitionOf(block).parts(block.payload);
}

export function photosIn(parts: Part[]): Photo[] {
  return parts
    .flatMap((part): { photo?: Photo }[] => {
      if (part.type === 'photo') return [part, ...(part.more ?? [])];
      if (part.type === 'cards') return part.cards;
      return part.type === 'steps' ? part.steps : [];
    })
    .flatMap(({ photo }) => photo ?? []);
}

/** The block with each text that a model wrote passed through `edit`. */
export function reviseBlock(block: Block, edit: EditText): Block {
  const { revise } = definitionOf(block);
  return revise ? ({ ...block, payload: revise(block.payload, edit) } as Block) : block;
}

/** Whether a model wrote any of the block. */
export function isWritten(block: Block): boolean {
  let texts = 0;
  reviseBlock(block, (text) => (texts++, text));
  return texts > 0;
}

/** The text block that opens every answer and holds its place at the top. */
export const openingBlockId = 'opening';
