import { isUnsourced, type Answer, type NoticeCode } from '@visual-ai-answer/contract';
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
export function lacksSources({ request, sources, steps, blocks, notices }: Answer): boolean {
  if (request.kind !== 'ask' || (request.parentId && !steps?.length)) return false;
  return !notices.some(({ code }) => code === 'computed' || code === 'no-model') && isUnsourced({ blocks, sources });
}

export function AnswerNotices({ answer, onTown }: { answer: Answer; onTown: (town: string) => void }) {
  return (
    <>
      {answer.notices.map(({ code, message }) => {
        if (code === 'needs-location') return <LocationOffer key={code} onChosen={onTown} />;
        if (code === 'computed') return <Footnote key={code} text={message} />;
        if (code === 'file-coverage') return <Footnote key={code} icon={FileText} text={message} />;
        return <Notice key={code} message={message} {...looks[code]} />;
      })}
      {lacksSources(answer) && <Footnote icon={Sparkles} text="Written by AI, no sources found" />}
    </>
  );
}
