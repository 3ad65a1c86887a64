import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sampleAnswer } from '../../data/testing/TestData';
import { renderApp } from '../../testing/render-app';

const DAY = 86_400_000;
const daysAgo = (days: number) => ({ createdAt: new Date(Date.now() - days * DAY).toISOString() });

const lighthouse = sampleAnswer('What is a lighthouse?', 'A tower that guides ships.', daysAgo(1));
const keeper = sampleAnswer('Who keeps it?', 'A keeper does.', { threadId: lighthouse.id });
const volcano = sampleAnswer('Why do volcanoes erupt?', 'Gas pushes magma up.', daysAgo(1));

/** The list draws its rows once it knows its size, and takes taps once it knows theirs. */
async function openList(name: 'History' | 'Saved') {
  await fireEvent.press(screen.getByRole('tab', { name }));
  const list = await screen.findByTestId('entries');
  const sized = (height: number) => ({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
  await fireEvent(list, 'layout', sized(800));
  for (const row of list.queryAll(({ props }) => 'onLayout' in props)) await fireEvent(row, 'layout', sized(80));
}

test('History has one entry for a thread, under the day of its latest turn', async () => {
  await renderApp({ history: [lighthouse, keeper, volcano] });
  await openList('History');
  expect(await screen.findByText(/2 questions/)).toBeTruthy();
  for (const text of ['Today', lighthouse.title, 'Yesterday', volcano.title])
    expect(screen.getByText(text)).toBeTruthy();
  expect(screen.queryByText(keeper.title)).toBeNull();

  await fireEvent.press(screen.getByText(lighthouse.title));
  expect(await screen.findByText(/A keeper does/)).toBeTruthy();
  expect(await screen.findByText(/A tower that guides/)).toBeTruthy();
});

test('History finds a thread by a word in any of its answers, and deletes it whole', async () => {
  const data = await renderApp({ history: [lighthouse, keeper, volcano] });
  await openList('History');
  await screen.findByText(volcano.title);
  await fireEvent.changeText(screen.getByLabelText('Search history'), 'KEEPER');
  await waitFor(() => expect(screen.queryByText(volcano.title)).toBeNull());
  await fireEvent.press(screen.getByRole('button', { name: `Delete: ${lighthouse.title}` }));
  expect(await screen.findByText('Nothing found')).toBeTruthy();
  expect((await data.lists.read('history', 10)).entries).toMatchObject([{ id: volcano.id }]);
});

test('Saved removes a bookmark without the server, and says that it will sync later', async () => {
  await renderApp({ saved: [volcano] });
  await openList('Saved');
  await fireEvent.press(await screen.findByRole('button', { name: `Remove: ${volcano.title}` }));
  expect(await screen.findByText('Bookmark an answer to keep it here.')).toBeTruthy();
  expect(screen.getByText("Can't reach the server. Your changes will sync later.")).toBeTruthy();
});
