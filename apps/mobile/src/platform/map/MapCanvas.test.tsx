import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../../ui';
import { MapCanvas } from './MapCanvas';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey: true } } }));

const markers = [
  { label: 'Colosseum', number: 1, lat: 41.89, lon: 12.492 },
  { label: 'Pantheon', number: 2, lat: 41.899, lon: 12.477 },
];

async function nativeMap(interactive: boolean) {
  await render(
    <ThemeProvider appearance="dark">
      <MapCanvas markers={markers} route={markers} interactive={interactive} />
    </ThemeProvider>,
  );
  await fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 350, height: 210 } } });
  return screen.getByLabelText('Marker 2: Pantheon').parent?.props;
}

it('holds still in a page, on its markers and in the app’s scheme', async () => {
  const region = { latitude: expect.closeTo(41.8945, 3), longitude: expect.closeTo(12.4845, 3) };
  expect(await nativeMap(false)).toMatchObject({ region, scrollEnabled: false, userInterfaceStyle: 'dark' });
  expect(screen.getByLabelText('Marker 2: Pantheon')).toHaveProp('title', 'Pantheon');
});

it('leaves the camera to the user on the full screen', async () => {
  expect(await nativeMap(true)).toMatchObject({ region: undefined, scrollEnabled: true, zoomEnabled: true });
});
