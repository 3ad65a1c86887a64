import { alternativeSchema, formatDuration, type Alternative } from '@visual-ai-answer/contract';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useData, type Result } from '../../../data';
import { Divider, Notice, Skeleton, space, Text, textUnits, Touchable } from '../../../ui';
import { dotted } from '../wording';
import { kindInWords } from './stop-words';
import type { Prices } from './use-prices';
import { useUnits } from './use-units';

const alternatives = alternativeSchema.array();

interface Props {
  answerId: string;
  day: number;
  /** The id of the stop that would make way. */
  replacing?: string;
  prices: Prices;
  disabled: boolean;
  onPick: (alternative: Alternative) => void;
}

/** The sights that are not in the trip and fit this day. */
export function Alternatives({ answerId, day, replacing, prices, disabled, onPick }: Props) {
  const { api } = useData();
  const { distance } = useUnits();
  const [found, setFound] = useState<Result<Alternative[]>>();
  useEffect(() => {
    if (found) return;
    const request = new AbortController();
    const options = { query: { day, replacing }, schema: alternatives, signal: request.signal };
    void api.request(`/answers/${answerId}/alternatives`, options).then((result) => {
      if (!request.signal.aborted) setFound(result);
    });
    return () => request.abort();
  }, [answerId, api, day, found, replacing]);

  if (!found) {
    return (
      <View role="progressbar" aria-label="Finding sights that fit" style={styles.loading}>
        <Skeleton height={64} />
        <Skeleton height={64} />
        <Skeleton height={64} />
      </View>
    );
  }
  if (!found.ok) {
    return (
      <Notice
        role="alert"
        tone="danger"
        message={found.failure.message}
        action={{ label: 'Retry', onPress: () => setFound(undefined) }}
      />
    );
  }
  if (found.value.length === 0) {
    return <Notice message="No other sight that we know of fits this day. Removing a stop may make room." />;
  }
  return (
    <View role="list">
      {found.value.map((sight) => (
        <View key={sight.sightId} role="listitem">
          <Divider />
          <Touchable disabled={disabled} onPress={() => onPick(sight)} style={styles.row}>
            <View style={styles.heading}>
              <Text variant="label" style={styles.name}>
                {sight.place.name}
              </Text>
              <Text variant="control">{prices.tag(sight.priceBase)}</Text>
            </View>
            <Text variant="caption" weight="medium" color="accent">
              {dotted(kindInWords(sight.category), formatDuration(sight.minutes), `${distance(sight.km)} away`)}
            </Text>
            {sight.note ? (
              <Text variant="caption" color="muted">
                {sight.note}
              </Text>
            ) : null}
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { gap: space.md },
  row: { gap: 2, paddingVertical: space.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: textUnits(130) },
});
