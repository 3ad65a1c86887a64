import { titleOf, type Answer } from '../answer.ts';
import { attachmentOf } from '../attachments.ts';
import { reviseBlock, type Block } from '../blocks/block.ts';
import type { Claim } from '../claims.ts';
import { renumberCitations } from '../markdown/citations.ts';

/** The answer's words as they may leave their owner: without an attachment's name, passages or citations. */
export function withoutAttachments({ attachments, ...answer }: Answer): Answer {
  const hidden = new Set(answer.sources.filter(attachmentOf).map(({ n }) => n));
  if (!attachments && hidden.size === 0) return answer;
  const isShown = ({ n }: { n: number }) => !hidden.has(n);
  const uncited = (text: string) => renumberCitations(text, (n) => (hidden.has(n) ? undefined : n));
  const shownClaim = ({ text, labels, support, conflict, unfound }: Claim): Claim => ({
    text: uncited(text),
    labels: labels?.map(uncited),
    support: support.filter(isShown),
    conflict: conflict && isShown(conflict) ? conflict : undefined,
    unfound,
  });
  const shownBlock = (block: Block): Block => ({
    ...reviseBlock(block, uncited),
    sourceRefs: block.sourceRefs.filter((n) => !hidden.has(n)),
    claims: block.claims?.map(shownClaim),
  });
  return {
    ...answer,
    title: titleOf(answer.request),
    steps: undefined,
    blocks: answer.blocks.map(shownBlock),
    sources: answer.sources.filter(isShown),
    notices: answer.notices.filter(({ code }) => code !== 'file-coverage'),
  };
}
