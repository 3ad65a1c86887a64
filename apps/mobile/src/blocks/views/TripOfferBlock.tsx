import { counted, formatMoney, partyInWords, tripName } from '@visual-ai-answer/contract';
import Route from 'lucide-react-native/icons/route';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Card, space, Text } from '../../ui';
import type { BlockProps } from './props';

export function TripOfferBlock({ block: { payload } }: BlockProps<'tripOffer'>) {
  const navigation = useAppNavigation();
  const {
    destination,
    stays = [],
    days,
    travelers,
    childAges,
    diets = [],
    budget,
    arrivalAirport,
    arrivalTime,
  } = payload;
  const understood = [
    travelers && partyInWords({ travelers, childAges }),
    ...diets,
    (arrivalAirport ?? arrivalTime) && `arriving at ${[arrivalAirport, arrivalTime].filter(Boolean).join(', ')}`,
    budget && `up to ${formatMoney(budget.amount, budget.currency)}`,
  ].filter(Boolean);
  return (
    <Card style={styles.card}>
      <Text variant="subtitle">
        {days ? `${counted(days, 'day')} in` : 'A trip to'} {stays.length > 1 ? tripName(payload) : destination.name}
      </Text>
      <Text variant="callout" color="muted">
        {understood.join(' · ') || 'Get it day by day, timed and priced.'}
      </Text>
      <Button
        icon={Route}
        label="Plan this trip"
        onPress={() => navigation.navigate('TripSetup', { prefill: payload })}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs }, button: { marginTop: space.sm } });
