import Route from 'lucide-react-native/icons/route';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Card, space, Text } from '../../ui';
import type { BlockProps } from './props';

export function TripOfferBlock({ block: { payload } }: BlockProps<'tripOffer'>) {
  const navigation = useAppNavigation();
  const { destination, days } = payload;
  return (
    <Card style={styles.card}>
      <Text variant="subtitle">
        {days ? `${days} ${days === 1 ? 'day' : 'days'} in` : 'A trip to'} {destination.name}
      </Text>
      <Text variant="callout" color="muted">
        Get it day by day, timed and priced.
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
