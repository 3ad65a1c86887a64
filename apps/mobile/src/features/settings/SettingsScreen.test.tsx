import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sampleAnswer, testUser } from '../../data/testing/TestData';
import { renderApp } from '../../testing/render-app';

const press = async (name: string | RegExp, role: 'button' | 'tab' = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('the account is deleted only after DELETE is typed, and only if the server agrees', async () => {
  let reachable = false;
  const data = await renderApp({
    saved: [sampleAnswer('Kept?', 'Yes.')],
    reply: ({ method }) => (reachable && method === 'DELETE' ? new Response(null, { status: 204 }) : undefined),
  });
  await press('Settings', 'tab');
  expect(screen.getByText(testUser.email ?? '')).toBeTruthy();
  await press('Delete account');
  const field = screen.getByLabelText('Type DELETE to confirm');
  await fireEvent.changeText(field, 'delet');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await fireEvent.changeText(field, 'DELETE ');
  await press('Delete my account');
  expect(await screen.findByText("Can't reach the server. Try again soon.")).toBeTruthy();
  expect((await data.lists.read('saved', 10)).entries).toHaveLength(1);

  reachable = true;
  await press('Delete my account');
  expect(await screen.findByText('Continue with email')).toBeTruthy();
  await waitFor(async () => expect((await data.lists.read('saved', 10)).entries).toEqual([]));
});

test('the appearance outlives a sign-out', async () => {
  const data = await renderApp();
  await press('Settings', 'tab');
  await press('Dark');
  await press('Sign out');
  expect(await screen.findByText('Continue with email')).toBeTruthy();
  await waitFor(() => expect(data.store.values.get('user')).toBeUndefined());
  expect(data.store.values.get('device:appearance')).toBe('dark');
});

test('About me and blocked sites are kept while the server is out of reach, however their sheets are closed', async () => {
  const data = await renderApp();
  await press('Settings', 'tab');
  await press('Imperial');
  await press(/^Home town/);
  await fireEvent.changeText(screen.getByPlaceholderText('Town and country'), 'Leeds ');
  await press('Close');
  expect(await screen.findByText('Leeds')).toBeTruthy();

  await press(/^Blocked sites/);
  await fireEvent.changeText(screen.getByLabelText('Add a site'), 'spam');
  await press('Add');
  expect(screen.getByText('Name a site such as example.com')).toBeTruthy();
  await fireEvent.changeText(screen.getByLabelText('Add a site'), 'https://www.Spam.example/x, ads.example');
  await press('Add');
  await press('Remove ads.example');
  const preferences = { units: 'imperial', homeTown: 'Leeds', blockedSites: ['spam.example'] };
  await waitFor(() => expect(data.store.values.get('user')).toMatchObject({ preferences }));
});
