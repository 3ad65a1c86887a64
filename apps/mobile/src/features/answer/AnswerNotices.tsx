import { attachmentOf, claimTally, isUnsourced, type Answer, type NoticeCode } from '@visual-ai-answer/contract';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ComponentProps } from 'react';
import { Footnote, Notice } from '../../ui';
import { LocationOffer } from './LocationOffer';
import { citedIn } from './sources/cited';

/** Any other code, known or not, is a plain notice with its message. */
const looks: Partial<Record<NoticeCode, Pick<ComponentProps<typeof Notice>, 'icon' | 'tone'>>> = {
  'no-model': { icon: Search },
  'source-failed': { icon: CloudOff },
  'link-unread': { icon: Unlink, tone: 'warning' },
  'picture-unseen': { icon: EyeOff, tone: 'warning' },
  unchecked: { icon: Clock, tone: 'warning' },
};

/**
 * No AI wrote a computed card, search results or the help that opens an emergency. A follow-up that looked nothing up,
 * such as "shorter", was in no need of sources.
 */
export function lackOfSources(answer: Answer): string | undefined {
  const { request, sources, steps, blocks, notices } = answer;
  const hasSearched = steps?.some(({ tool }) => tool === 'search');
  if (request.kind !== 'ask' || (request.parentId && !hasSearched)) return undefined;
  if (notices.some(({ code }) => code === 'computed' || code === 'no-model')) return undefined;
  if (!isUnsourced({ blocks, sources: [] })) return undefined;
  if (sources.length === 0) return 'Written by AI, no sources found';
  // Its source cards would otherwise seem to vouch for it.
  const isUncited = !claimTally(answer) && citedIn(blocks).size === 0 && !sources.some(attachmentOf);
  const isDraft = blocks.some((block) => block.type === 'text' && block.payload.text.startsWith('>'));
  return isUncited && !isDraft ? 'Written by AI, citing none of its sources' : undefined;
}

export function AnswerNotices({ answer, onTown }: { answer: Answer; onTown: (town: string) => void }) {
  const lack = lackOfSources(answer);
  return (
    <>
      {answer.notices.map(({ code, message }) => {
        if (code === 'needs-location') return <LocationOffer key={code} onChosen={onTown} />;
        if (code === 'computed') return <Footnote key={code} text={message} />;
        if (code === 'unchecked' && answer.sources.length > 0)
          return <Footnote key={code} icon={Clock} text={message} />;
        if (code === 'file-coverage') return <Footnote key={code} icon={FileText} text={message} />;
        return <Notice key={code} message={message} {...looks[code]} />;
      })}
      {lack && <Footnote icon={Sparkles} text={lack} />}
    </>
  );
}
