import { fireEvent, render, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createTestData, sampleAnswer, TestData } from '../../data/testing/TestData';
import { ShareButton } from './ShareButton';

test("without the server a link fails with the reason, and text still goes to the system's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction', activityType: undefined });
  const source = { n: 1, title: 'Bridge', url: 'https://example.org/', publisher: 'Example', passage: '', date: null };
  const answer = sampleAnswer('How long is it?', 'It is **2 km** long [1][7].', { sources: [source] });
  await render(
    <TestData data={await createTestData({ saved: [answer] })}>
      <ShareButton answerId={answer.id} />
    </TestData>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Create a link' }));
  expect(await screen.findByText(/Can't reach the server/)).toBeTruthy();

  await fireEvent.press(screen.getByRole('button', { name: 'Share as text' }));
  expect(share).toHaveBeenCalledWith({
    message: 'How long is it?\n\nIt is 2 km long [1].\n\n[1] Bridge (Example) https://example.org/',
  });
});
