import { useAppNavigation } from '../../navigation/routes';
import { PhotoCard } from '../../ui';
import { CoastArt } from './CoastArt';

export function PlanTripTile() {
  const navigation = useAppNavigation();
  return (
    <PhotoCard
      artwork={<CoastArt />}
      title="Plan a trip"
      caption="Day by day, timed and priced"
      height={128}
      onPress={() => navigation.navigate('TripSetup')}
    />
  );
}
