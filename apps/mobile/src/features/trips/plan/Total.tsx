import { partyInWords, type CostCategory, type Trip } from '@visual-ai-answer/contract';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, Notice, Sheet, space, Text, Touchable } from '../../../ui';
import { dotted, formatDay } from '../wording';
import type { Prices } from './use-prices';

const categoryNames: Record<CostCategory, string> = {
  lodging: 'Stay',
  meals: 'Food',
  tickets: 'Tickets',
  transport: 'Local transport',
  journey: 'Journeys',
};

function Breakdown({ trip, prices }: { trip: Trip; prices: Prices }) {
  const styles = useStyles();
  return (
    <>
      {prices.byCategory.map(({ category, amount }) => (
        <View key={category} style={styles.category}>
          <View style={styles.line}>
            <Text variant="callout">{categoryNames[category]}</Text>
            <Text variant="label">{prices.about(amount)}</Text>
          </View>
          <View style={[styles.bar, { width: `${(amount / prices.total) * 100}%` }]} />
        </View>
      ))}
      <View style={[styles.line, styles.sum]}>
        <Text variant="heading">Total for {partyInWords(trip)}</Text>
        <Text variant="heading">{prices.about(prices.total)}</Text>
      </View>
      {trip.travelers > 1 && (
        <View style={[styles.line, styles.each]}>
          <Text variant="callout" color="muted">
            Each
          </Text>
          <Text variant="callout" color="muted">
            {prices.about(prices.perPerson)}
          </Text>
        </View>
      )}
      <Text variant="caption" color="muted">
        {trip.priceNotes.join(' ')}
      </Text>
    </>
  );
}

/** The trip's total, which opens what it is made of. */
export function Total({ trip, prices }: { trip: Trip; prices: Prices }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { total, budget, about, exactly, hasRate, ratesAsOf, wanted, currency } = prices;
  const party = trip.childAges?.length ? partyInWords(trip) : `for ${trip.travelers}`;
  return (
    <View>
      <Touchable onPress={() => setOpen(true)} style={styles.total}>
        <Text variant="title" testID="trip-total">
          {about(total)}
        </Text>
        <View style={styles.shrinks}>
          <View style={styles.covers}>
            <Text variant="caption" color="muted" style={styles.shrinks}>
              {budget ? dotted(`of ${exactly(Math.round(budget))}`, party) : dotted(party, 'estimated')}
            </Text>
            <Icon icon={Info} size={14} color="muted" />
          </View>
          {hasRate && ratesAsOf ? (
            <Text variant="micro" weight="regular" color="muted">
              Rates as of {formatDay(ratesAsOf, 'd MMM yyyy')}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {budget ? (
        <View role="img" aria-label={`${Math.round((100 * total) / budget)}% of the budget`} style={styles.budget}>
          <View
            style={[styles.bar, total > budget && styles.over, { width: `${Math.min(100, (100 * total) / budget)}%` }]}
          />
        </View>
      ) : null}
      {!hasRate && (
        <Notice role="status" message={`There is no exchange rate for ${wanted}, so prices stay in ${currency}.`} />
      )}
      <Sheet visible={open} onClose={() => setOpen(false)} title="What it costs">
        <Breakdown trip={trip} prices={prices} />
      </Sheet>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center', columnGap: 10 },
  shrinks: { flexShrink: 1 },
  covers: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  category: { gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  bar: { minWidth: 6, height: 6, borderRadius: 3, backgroundColor: colors.accent },
  budget: { marginBottom: space.sm, borderRadius: 3, backgroundColor: colors.line },
  over: { backgroundColor: colors.warning },
  sum: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
  each: { marginTop: -space.md },
}));
