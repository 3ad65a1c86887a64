import { render } from '@testing-library/react-native';
import { useSession } from '../data';
import { createTestData, TestData } from '../data/testing/TestData';
import { Navigation } from '../navigation/Navigation';
import { ConfirmHost } from '../ui';

function Screens() {
  return <Navigation signedIn={useSession().status === 'signedIn'} />;
}

/** The real screens and navigation over the real data layer, with `options.reply` as the server. */
export async function renderApp(options?: Parameters<typeof createTestData>[0]) {
  const data = await createTestData(options);
  await render(
    <TestData data={data}>
      <Screens />
      <ConfirmHost />
    </TestData>,
  );
  return data;
}
