import type { Trip } from '@visual-ai-answer/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { Notice } from '../../../ui';
import { useEdits } from './use-edits';

/** What the last change did, with Undo. A screen reader is told of one that `isNew`. */
export function LastChange({ trip: { answerId, lastChange }, isNew }: { trip: Trip; isNew?: boolean }) {
  const { undo } = useEdits(answerId);
  if (!lastChange) return null;
  const action = { label: 'Undo', onPress: () => void undo() };
  return (
    <Notice
      role={isNew ? 'status' : undefined}
      tone="info"
      icon={WandSparkles}
      message={lastChange.summary}
      action={action}
    />
  );
}

/** What the traveller asked for and the plan does not keep, but for what is `said` nearby already. */
export function Conflicts({ trip: { conflicts = [] }, said = '' }: { trip: Trip; said?: string }) {
  return conflicts
    .filter(({ message }) => !said.includes(message))
    .map(({ message }, index) => <Notice key={index} tone="warning" icon={TriangleAlert} message={message} />);
}

export function Warnings({ trip: { warnings, conflicts = [] } }: { trip: Trip }) {
  return warnings
    .filter((warning) => conflicts.every(({ message }) => message !== warning))
    .map((warning) => <Notice key={warning} message={warning} />);
}
