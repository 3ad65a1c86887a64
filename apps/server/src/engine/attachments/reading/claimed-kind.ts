import { attachmentFormats, attachmentKinds, type AttachmentKind } from '@visual-ai-answer/contract';
import { mediaTypeOf } from '../../retrieve/readers/all.ts';

/** What a file claims to be. Its name counts first, as Windows sends a CSV file under Excel's type. */
export function claimedKindOf(name: string, type: string): AttachmentKind | undefined {
  const ending = /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
  return (
    attachmentKinds.find((kind) => attachmentFormats[kind].endings.includes(ending)) ??
    attachmentKinds.find((kind) => attachmentFormats[kind].types.includes(mediaTypeOf(type)))
  );
}
