import { leavesOf, parseMarkdown, type Block, type Claim } from '@visual-ai-answer/contract';

/** The texts that have room for a note between their paragraphs. */
function roomyTexts(block: Block): string[] {
  if (block.type === 'steps') return block.payload.steps.map(({ text }) => text);
  return block.type === 'text' && !block.payload.box ? [block.payload.text] : [];
}

/** A block's contradicted claims: by the paragraph that they stand in, and those whose note goes under the block. */
export function disputedIn(block: Block): { byParagraph?: Map<string, Claim[]>; others?: Claim[] } {
  const claims = block.claims?.filter(({ conflict }) => conflict) ?? [];
  if (claims.length === 0) return {};
  const paragraphs = leavesOf(roomyTexts(block).flatMap(parseMarkdown)).flatMap((node) =>
    node.kind === 'paragraph' ? node.text : [],
  );
  const byParagraph = new Map<string, Claim[]>();
  const others: Claim[] = [];
  for (const claim of claims) {
    const paragraph = paragraphs.find((text) => text.includes(claim.text));
    if (paragraph) byParagraph.set(paragraph, [...(byParagraph.get(paragraph) ?? []), claim]);
    else others.push(claim);
  }
  return { byParagraph, others };
}
