import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../../ui';
import { LayeredMap } from './LayeredMap';

const styleUrl = 'https://tiles.example/style.json';
const porto = { lat: 41.1, lon: -8.6 };
const hidden = { includeHiddenElements: true };
const tiles = () => screen.getByTestId('tiles', hidden);

async function showMap(interactive: boolean) {
  await render(
    <ThemeProvider appearance="light">
      <LayeredMap
        markers={[{ ...porto, label: 'Porto' }]}
        route={[]}
        camera={{ ...porto, zoom: 12 }}
        {...{ styleUrl, interactive }}
      />
    </ThemeProvider>,
  );
  await fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 350, height: 210 } } });
}

it('draws the operator’s style, and the outline of the land when that fails', async () => {
  await showMap(false);
  expect(tiles()).toHaveProp('mapStyle', styleUrl);
  expect(tiles().children[0]).toHaveProp('center', [-8.6, 41.1]);
  await fireEvent(tiles(), 'didFailLoadingMap');
  expect((await screen.findByTestId('land', hidden)).props.d.length).toBeGreaterThan(1000);
});

it('moves its markers with the map', async () => {
  await showMap(true);
  await fireEvent(tiles(), 'regionIsChanging', {
    nativeEvent: { center: [-8.59, 41.1], zoom: 12, userInteraction: true },
  });
  expect(screen.getByLabelText('Marker: Porto')).toHaveStyle({
    transform: [{ translateX: expect.closeTo(117, 0) }, { translateY: 105 }],
  });
});
