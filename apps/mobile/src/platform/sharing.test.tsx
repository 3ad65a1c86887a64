import { shareAsync } from 'expo-sharing';
import { openFile } from './sharing';

const mockFile = {
  uri: 'file:///cache/shared/trip.ics',
  create: jest.fn(),
  write: jest.fn(),
  canPreview: jest.fn(),
  preview: jest.fn(),
};
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create() {} })),
  File: jest.fn(() => mockFile),
}));

it('opens a file in the app for its type, and offers the share sheet when there is none', async () => {
  const file = { name: 'trip.ics', type: 'text/calendar', text: 'BEGIN:VCALENDAR' };
  mockFile.canPreview.mockResolvedValueOnce(true).mockResolvedValueOnce(false);

  await openFile(file);
  expect(mockFile.write).toHaveBeenCalledWith(file.text);
  expect(shareAsync).not.toHaveBeenCalled();

  await openFile(file);
  expect(mockFile.preview.mock.calls).toEqual([[{ mimeType: file.type }]]);
  expect(shareAsync).toHaveBeenCalledWith(mockFile.uri, { mimeType: file.type });
});
