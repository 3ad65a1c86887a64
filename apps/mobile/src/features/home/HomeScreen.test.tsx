import { fireEvent, screen } from '@testing-library/react-native';
import { jsonReply, testConfig } from '../../data/testing/TestData';
import { renderApp } from '../../testing/render-app';

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

test('the ask bar says when the server is out of reach, before anything is asked', async () => {
  await renderApp();
  expect(await screen.findByText('No connection to the server')).toBeTruthy();
});

test('with no model, Home suggests no question that needs one, and it names the chosen sites', async () => {
  const config = { ...testConfig, model: { ready: false } };
  await renderApp({
    reply: ({ path }) => (path === '/config' ? jsonReply(config) : jsonReply({ code: 'gone', message: 'Gone' }, 404)),
  });
  await press('Search All sites');
  await fireEvent.changeText(await screen.findByLabelText('Add a site'), 'nhs.uk');
  await press('Done');
  expect(await screen.findByText('Only nhs.uk')).toBeTruthy();
  expect(screen.getByText('Where is Tbilisi?')).toBeTruthy();
  expect(screen.queryByText(/^Compare/)).toBeNull();
});
