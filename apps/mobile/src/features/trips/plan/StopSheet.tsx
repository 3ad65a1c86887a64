import type { Stop } from '@visual-ai-answer/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Navigation from 'lucide-react-native/icons/navigation';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection, type RequestFailure } from '../../../data';
import { openInMaps } from '../../../platform/maps-app';
import { Button, Notice, Sheet, space, Text, textUnits } from '../../../ui';
import { Alternatives } from './Alternatives';
import { StopFacts } from './StopFacts';
import { useEdits } from './use-edits';
import type { Prices } from './use-prices';

interface Props {
  visible: boolean;
  onClose: () => void;
  answerId: string;
  day: number;
  /** Without one, the sheet offers sights to add to the day. */
  stop?: Stop;
  editable: boolean;
  prices: Prices;
}

export function StopSheet({ visible, onClose, answerId, day, stop, editable, prices }: Props) {
  const edits = useEdits(answerId, day);
  const offline = useConnection() === 'offline';
  const [swapping, setSwapping] = useState(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function settle(edit: Promise<RequestFailure | undefined>) {
    setBusy(true);
    const failure = await edit;
    setProblem(failure?.message);
    if (failure) setBusy(false);
    else onClose();
  }

  const title = stop ? (swapping ? `Instead of ${stop.title}` : stop.title) : `Add to day ${day + 1}`;
  return (
    <Sheet visible={visible} onClose={onClose} title={title}>
      {problem ? <Notice role="alert" tone="danger" message={problem} /> : null}
      {stop && !swapping ? (
        <>
          <StopFacts stop={stop} prices={prices} />
          <View style={styles.actions}>
            <Button
              icon={Navigation}
              label="Open in Maps"
              onPress={() =>
                openInMaps(stop.transfer?.from ?? stop.place).catch(() => setProblem('No maps app could be opened.'))
              }
              style={styles.wide}
            />
            {editable && stop.kind === 'sight' && (
              <>
                <Button
                  variant="secondary"
                  icon={ArrowLeftRight}
                  label="Swap"
                  disabled={offline || busy}
                  onPress={() => setSwapping(true)}
                  style={styles.half}
                />
                <Button
                  variant="danger"
                  icon={Trash}
                  label="Remove"
                  disabled={offline}
                  busy={busy}
                  onPress={() => settle(edits.remove(stop))}
                  style={styles.half}
                />
                {offline && (
                  <Text variant="caption" color="muted">
                    Changing the plan needs a connection.
                  </Text>
                )}
              </>
            )}
          </View>
        </>
      ) : (
        <Alternatives
          answerId={answerId}
          day={day}
          replacing={stop?.id}
          prices={prices}
          disabled={busy}
          onPick={(sight) => settle(stop ? edits.swap(stop, sight) : edits.add(sight))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  wide: { width: '100%' },
  half: { flexGrow: 1, flexBasis: textUnits(130) },
});
