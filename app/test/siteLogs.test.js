import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { NitroModules } from 'react-native-nitro-modules';
import { request, RESULTS } from 'react-native-permissions';
import { App } from '../src/App';
import { fetchAttachment } from '../src/services/attachments';
import { BadReply } from '../src/services/http.js';
import { beginSession, updateSession } from '../src/services/session';
import { blobUtil, files } from './support/blobUtil';

// Through Node's own loader, since Jest's cannot read `import.meta`.
const load = process.getBuiltinModule('module').createRequire(`${__dirname}/../../api/test/support/`);
const { jpeg, m4a } = load('./uploads.js');

let storage;
let server;
let firm;

/** What the library's `fetch` returns, given a promise of the reply. */
const taskFor = (reply) => {
  const task = reply.then(({ status, headers = {}, text }) => ({
    info: () => ({ status, headers }),
    text: () => text,
  }));
  return Object.assign(task, { progress: () => task, uploadProgress: () => task });
};

const postToServer = async (url, { Authorization }, parts) => {
  const form = new FormData();
  for (const { name, filename, data } of parts)
    form.set(name, filename ? new Blob([files.get(data.replace(blobUtil.wrap(''), ''))]) : data);
  const response = await fetch(url, { method: 'POST', headers: { Authorization }, body: form });
  return { status: response.status, text: await response.text() };
};

beforeAll(async () => {
  storage = await load('./database.js').emptyStorage();
  server = await load('./process.js').spawnServer(storage.env);
  updateSession({ server: server.url });
  blobUtil.fetch.mockImplementation((method, ...rest) => taskFor(postToServer(...rest)));
});

afterAll(() => server.stop().then(storage.remove));

beforeEach(async () => {
  // Replies and timers arrive when they will, as on a phone.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  firm = await load('./firm.js').smallFirm(server);
  await beginSession({ token: firm.worker.token, user: await firm.worker.get('/me') });
});

const press = async (name) => {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(control));
};

const startLog = async () => {
  render(<App />);
  await press('Add a site log');
  fireEvent.changeText(await screen.findByLabelText('Progress'), 'Loading bay based out');
};

const logs = () => firm.office.get(`/site-logs?job_id=${firm.job.id}`);

const picked = (name, bytes) => files.set(`/tmp/${name}`, bytes) && { uri: encodeURI(`file:///tmp/${name}`) };

test('Acceptance check 12: Camera permission denied', async () => {
  request.mockResolvedValueOnce(RESULTS.BLOCKED);
  await startLog();
  await press('Take photo');
  expect(request).toHaveBeenLastCalledWith(`${Platform.OS}.permission.CAMERA`);
  expect(launchCamera).not.toHaveBeenCalled();
  expect(screen.getByText(/Putlog needs the camera to take site photos/)).toBeOnTheScreen();
  await press(/Camera is not allowed/);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await press('Save');
  await waitFor(async () =>
    expect(await logs()).toMatchObject([{ progress: 'Loading bay based out', attachments: [] }]),
  );
});

test('photos and a voice note leave temporary storage at once, reach the server, and then leave the phone', async () => {
  const sound = NitroModules.createHybridObject('Sound');
  launchCamera.mockResolvedValueOnce({ assets: [picked('from camera.jpg', jpeg())] });
  launchImageLibrary.mockResolvedValueOnce({ assets: [picked('plan.png', jpeg(3_000_000))] });
  sound.stopRecorder.mockResolvedValueOnce(picked('sound.m4a', m4a()).uri);
  await startLog();
  await press('Take photo');
  await press('From gallery');
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 1920, maxHeight: 1920, selectionLimit: 19 }),
  );
  expect(await screen.findByText('That photo is larger than 2 MB.')).toBeOnTheScreen();

  await press('Record voice note');
  await press('Save');
  expect(await screen.findByText('Stop the recording, then save.')).toBeOnTheScreen();
  await act(async () => sound.addRecordBackListener.mock.lastCall[0]({ currentPosition: 299_100 }));
  expect(await screen.findByRole('button', { name: 'Play voice note · 4:59' })).toBeOnTheScreen();
  expect([...files.keys()].map((path) => path.split('/')[1])).toEqual(['documents', 'documents']);

  await press('Save');
  await waitFor(() => expect([...files.keys()]).toEqual([]));
  const [{ attachments }] = await logs();
  expect(attachments).toMatchObject([{ type: 'photo' }, { type: 'voice', duration_s: 299 }]);
  expect(await firm.office.get(`/attachments/${attachments[0].id}`)).toEqual(jpeg());
});

test('a Wi-Fi sign-in page is not taken for a photo, and a real one is downloaded once', async () => {
  const config = jest.spyOn(blobUtil, 'config');
  const answer = (bytes, headers) =>
    blobUtil.fetch.mockImplementationOnce(
      () => files.set(config.mock.lastCall[0].path, bytes) && taskFor(Promise.resolve({ status: 200, headers })),
    );
  const photo = { id: 'photo', object_key: 'photo.jpg' };

  answer(Buffer.from('<h1>Sign in</h1>'), { 'Content-Type': 'text/html' });
  await expect(fetchAttachment(photo)).rejects.toThrow(BadReply);
  answer(jpeg(), { 'content-disposition': 'attachment; filename=photo.jpg' });
  expect([await fetchAttachment(photo), await fetchAttachment(photo)]).toEqual([
    'file:///cache/photo.jpg',
    'file:///cache/photo.jpg',
  ]);
  expect(files.get('/cache/photo.jpg')).toEqual(jpeg());
  expect(config).toHaveBeenCalledTimes(2);
});
