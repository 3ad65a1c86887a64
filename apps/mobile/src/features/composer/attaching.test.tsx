import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { AnswerRequest, ThirdParty } from '@visual-ai-answer/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths, type UploadOptions, type UploadResult } from 'expo-file-system';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { eventReply, jsonReply, testConfig } from '../../data/testing/TestData';
import { photoFiles } from '../../platform/photo-files';
import { pickedFiles } from '../../platform/picked-files';
import { renderApp } from '../../testing/render-app';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (text: string) => fireEvent.changeText(await screen.findByLabelText('Ask anything'), text);

interface Upload extends UploadOptions {
  id: string;
  name: string;
  content: string;
  reply: (status: number, body: object) => Promise<void>;
  breakOff: () => Promise<void>;
}
let uploads: Upload[];

beforeEach(() => {
  jest.clearAllMocks();
  uploads = [];
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.spyOn(File.prototype, 'upload').mockImplementation(function (this: File, url, options) {
    const { id = '', name = '' } = Object.fromEntries(new URL(url).searchParams);
    return new Promise<UploadResult>((resolve, reject) => {
      const reply: Upload['reply'] = (status, body) =>
        act(async () => resolve({ status, headers: {}, body: JSON.stringify(body) }));
      const breakOff = () => act(async () => reject(new Error('The connection was lost')));
      uploads.push({ ...options, id, name, content: this.textSync(), reply, breakOff });
    });
  });
});

async function upload(index = 0) {
  await waitFor(() => expect(uploads.length).toBeGreaterThan(index));
  return uploads[index] as Upload;
}
const accept = ({ id, name, reply }: Upload) => reply(200, { id, name, kind: 'pdf', pages: 14 });

function cached(folder: string, name: string, content: string | Uint8Array = name) {
  const file = new File(Paths.cache, folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(content);
  return file;
}

async function pickFiles(...files: File[]) {
  const assets = files.map(({ uri, name }) => ({ uri, name, mimeType: 'application/pdf', lastModified: 0 }));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await press('Attach a photo or file');
  await press('Files');
}

async function openHome(thirdParties: ThirdParty[] = []) {
  const asked: AnswerRequest[] = [];
  const deleted: string[] = [];
  const data = await renderApp({
    device: { pickedFiles, photoFiles },
    reply({ method, path, body }) {
      if (method === 'DELETE') deleted.push(path);
      if (path === '/config') return jsonReply({ ...testConfig, thirdParties });
      if (path !== '/answers') return undefined;
      asked.push(body as AnswerRequest);
      const block = { type: 'text' as const, id: 'opening', icon: '', payload: { text: 'Two' }, sourceRefs: [] };
      return eventReply([block, { type: 'done', status: asked.length > 1 ? 'complete' : 'incomplete' }]);
    },
  });
  return { asked, deleted, data };
}

it('uploads with progress, asks once the file is read, and keeps it through a retry and an edit', async () => {
  const { asked } = await openHome();
  const copy = cached('DocumentPicker', 'Lease.pdf');
  await type('How much notice?');
  await pickFiles(copy);
  const sent = await upload();
  expect(sent.headers).toEqual({ authorization: expect.stringMatching(/^Bearer /), 'content-type': 'application/pdf' });
  await act(async () => sent.onProgress?.({ bytesSent: 4, totalBytes: 10 }));
  expect(screen.getByText('Uploading 40%')).toBeOnTheScreen();

  await press('Ask');
  expect(screen.getByText('Will be sent when your files are read')).toBeOnTheScreen();
  expect(asked).toEqual([]);
  await accept(sent);
  await press('Retry');
  await screen.findByRole('button', { name: 'Another answer' });
  await press('Edit the question');
  await press('Ask again');
  await waitFor(() => expect(asked).toMatchObject(Array(3).fill({ attachments: [sent.id] })));
  expect(copy.exists).toBe(false);
});

it('names the cause of a refusal, keeps the question, and does not ask without the file', async () => {
  const { asked } = await openHome();
  await type('What does it say?');
  await pickFiles(cached('DocumentPicker', 'Huge.pdf', new Uint8Array(25_000_001)));
  expect(await screen.findByText(/“Huge.pdf” is too large/)).toBeOnTheScreen();
  expect(uploads).toEqual([]);

  await pickFiles(cached('DocumentPicker', 'Bank.pdf'));
  await (await upload()).reply(400, { code: 'file_locked', message: '“Bank.pdf” has a password.' });
  await screen.findByText('“Bank.pdf” has a password.');
  await press('Ask');
  await screen.findByText(/Remove it to go on/);
  await press('Remove Bank.pdf');
  await press('Ask');
  await waitFor(() => expect(asked).toMatchObject([{ text: 'What does it say?' }]));
  expect(asked[0]).not.toHaveProperty('attachments');
});

it('takes five files at most, cancels one that is removed, and leaves no copy after sign-out', async () => {
  const { deleted, data } = await openHome();
  const copies = [1, 2, 3, 4, 5, 6].map((n) => cached('DocumentPicker', `${n}.pdf`));
  const leftOver = cached('ImagePicker', 'old.jpg');
  await pickFiles(...copies);
  await screen.findByText(/up to 5 files/);
  const first = await upload();
  expect(uploads).toHaveLength(5);

  await press('Remove 1.pdf');
  expect(uploads.map(({ signal }) => signal?.aborted)).toEqual([true, false, false, false, false]);
  await waitFor(() => expect(deleted).toEqual([`/attachments/${first.id}`]));

  await act(() => data.session.signOut({ discard: true }));
  expect(uploads.every(({ signal }) => signal?.aborted)).toBe(true);
  expect([...copies, leftOver].filter(({ exists }) => exists)).toEqual([]);
});

it('waits for a network, and can try again after an upload broke off', async () => {
  const { data } = await openHome();
  await act(async () => data.connection.setNetwork(false));
  await pickFiles(cached('DocumentPicker', 'Lease.pdf'));
  await screen.findByText('Waiting to upload');

  await act(async () => data.connection.setNetwork(true));
  await (await upload()).breakOff();
  await press('Upload Lease.pdf again');
  await accept(await upload(1));
  expect(await screen.findByText('14 pages')).toBeOnTheScreen();
  expect(uploads[1]?.id).toBe(uploads[0]?.id);
});

it('opens no picker without consent', async () => {
  await openHome([{ name: 'api.model.example', purpose: 'model' }]);
  await pickFiles(cached('DocumentPicker', 'Lease.pdf'));
  await press('Not now');
  expect(await screen.findByText(/Nothing was sent/)).toBeOnTheScreen();
  expect(getDocumentAsync).not.toHaveBeenCalled();
});

it('explains a refused camera, and names a converted photo by what it has become', async () => {
  await openHome();
  const refused = { granted: false } as ImagePicker.CameraPermissionResponse;
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue(refused);
  await press('Take a photo');
  expect(await screen.findByText('To take a photo, allow the camera.')).toBeOnTheScreen();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  const assets = [{ uri: cached('ImagePicker', 'A1B2.jpg').uri, fileName: 'IMG_7.HEIC', width: 4, height: 3 }];
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  await press('Attach a photo or file');
  await press('Photos');
  expect(await upload()).toMatchObject({ name: 'IMG_7.jpg', content: 'A1B2.jpg' });
});

describe('Share from another app', () => {
  const share = (...payloads: Sharing.SharePayload[]) =>
    jest.mocked(Sharing.getSharedPayloads).mockReturnValueOnce(payloads);

  it('puts a link in the field without fetching or asking it', async () => {
    share({ shareType: 'url', value: 'https://news.example/story' });
    const { asked } = await openHome();
    expect(await screen.findByDisplayValue('https://news.example/story')).toBeOnTheScreen();
    expect(Sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
    expect(Sharing.clearSharedPayloads).toHaveBeenCalled();
    expect(asked).toEqual([]);
  });

  it('uploads a file once there is consent, though clearing the share has deleted it', async () => {
    const file = cached('expo-sharing', 'Menu.pdf');
    const payload = { shareType: 'file', value: Platform.OS === 'ios' ? file.uri : 'content://mail/7' } as const;
    share(payload);
    const resolved = { ...payload, contentUri: file.uri } as Sharing.ResolvedSharePayload;
    jest.mocked(Sharing.getResolvedSharedPayloadsAsync).mockResolvedValue([resolved]);
    jest.mocked(Sharing.clearSharedPayloads).mockImplementationOnce(() => file.delete());
    await openHome([{ name: 'api.model.example', purpose: 'model' }]);
    await screen.findByRole('button', { name: 'Allow' });
    expect(uploads).toEqual([]);
    await press('Allow');
    expect(await upload()).toMatchObject({ name: 'Menu.pdf', content: 'Menu.pdf' });
  });

  it('attaches a text that is too long for a question', async () => {
    const value = 'word '.repeat(500);
    share({ shareType: 'text', value });
    await openHome();
    expect(await upload()).toMatchObject({ name: 'Shared text.txt', content: value });
  });
});
