import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { clampZoom, IDENTITY_ZOOM, scaleAroundPoint } from '@/components/gestures/zoomTransform';
import { uploadsStore } from '@/features/uploads/uploadsStore';
import {
  expireSession,
  getSession,
  setDeletionPending,
  setSession,
} from '@/services/session/session';

import { advanceTime } from '../../../test/advanceTime';
import { createPhoto } from '../../../test/contributionFactory';
import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { TEST_PLACE } from '../../../test/createPlaceRoutes';
import { savedImages } from '../../../test/imageManipulatorMock';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createProfile } from '../../../test/storeSession';
import { failWithNetworkError, replyWithError } from '../../../test/stubHttp';

jest.mock('expo-image-manipulator', () => require('../../../test/imageManipulatorMock'));
jest.mock('expo-image-picker', () => require('../../../test/imagePickerMock'));

const user = createProfile();
const PHOTO_IDS = ['00000000-0000-4000-8000-0000000000a1', '00000000-0000-4000-8000-0000000000a2'];
const COORDINATES = { lon: -2.79, lat: 47.62 };

/** Version 1 of the stored queue. Every later release must open it: do not edit. */
const UPLOAD_V1 = {
  id: 'upload-1',
  userId: user.id,
  kind: 'submission',
  payload: {
    id: '00000000-0000-4000-8000-0000000000b1',
    name: 'Crique de Moréac',
    category: 'beach',
    lon: -2.79,
    lat: 47.62,
    description: '',
    photoIds: PHOTO_IDS,
  },
  createdAt: '2027-01-01T10:00:00.000Z',
  refusal: null,
};

const UPLOADED_PHOTO = createPhoto(0, { id: PHOTO_IDS[0], userId: user.id, placeId: null });
const PENDING_SUBMISSION = {
  ...TEST_PLACE,
  status: 'pending',
  submittedBy: user.id,
  author: null,
  verdict: null,
  reasons: [],
  checkedAt: null,
  photos: [],
};

const getPhotoDirectory = () => new Directory(Paths.document, 'unsent-photos');
const listPosts = ({ requests }, path) =>
  requests.filter((request) => request.method === 'POST' && request.path === path);

let submissions;
let routes;

beforeEach(() => {
  if (getPhotoDirectory().exists) getPhotoDirectory().delete();
  submissions = [];
  routes = {
    '/me/submissions': () => ({ items: submissions, nextCursor: null }),
    '/places/duplicates': { items: [], nextCursor: null },
    'POST /photos': UPLOADED_PHOTO,
    'POST /places': ({ body }) => (submissions[0] = { ...PENDING_SUBMISSION, ...body }),
  };
});

async function renderForm() {
  const services = { locationProvider: createFakeLocationProvider({ coordinates: COORDINATES }) };
  const app = await renderApp('/submit-place', { user, routes, services });
  await advanceTime(10);
  return app;
}

async function fillForm() {
  await pressButton('Library');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Crique de Moréac');
  fireEvent.press(screen.getByRole('radio', { name: 'Beach' }));
  await advanceTime(10);
}

async function renderQueue() {
  getPhotoDirectory().create({ intermediates: true });
  for (const photoId of PHOTO_IDS) getPhotoDirectory().createFile(`${photoId}.jpg`, 'image/jpeg');
  const storage = { 'vadrouille.uploads': JSON.stringify({ version: 1, state: [UPLOAD_V1] }) };
  const app = await renderApp('/uploads', { user, routes, storage });
  await advanceTime(0);
  return app;
}

describe('the form', () => {
  it('compresses two files of the same name, sends both and shows the verdict', async () => {
    const app = await renderForm();
    await fillForm();
    expect(savedImages.at(-1)).toEqual({ width: 1536, height: 2048, compress: 0.7 });
    expect(
      getPhotoDirectory()
        .list()
        .map(({ size }) => size),
    ).toEqual([1_400_000, 1_400_000]);

    await pressButton('Submit');
    expect(await screen.findByText('Pending')).toBeVisible();
    const photoIds = listPosts(app, '/photos').map(({ body }) => body.get('id'));
    expect(new Set(photoIds).size).toBe(2);
    expect(listPosts(app, '/places')).toMatchObject([{ body: { ...COORDINATES, photoIds } }]);
    expect(getPhotoDirectory().list()).toEqual([]);
    expect(await AsyncStorage.getItem('vadrouille.submissionDrafts')).not.toContain('Moréac');

    Object.assign(submissions[0], {
      status: 'rejected',
      verdict: 'reject',
      reasons: ['duplicate'],
    });
    await advanceTime(2000);
    expect(await screen.findByText('This place is already listed')).toBeVisible();
  });

  it('resubmits a rejected submission with its fields and photos', async () => {
    const photos = [createPhoto(0, { userId: user.id })];
    submissions = [{ ...PENDING_SUBMISSION, status: 'rejected', verdict: 'reject', photos }];
    const { id, name, category, lon, lat } = PENDING_SUBMISSION;
    const app = await renderApp('/my-submissions', { user, routes });
    await screen.findByText(name);
    await pressButton('Edit and resubmit');
    expect(await screen.findByText('Photos · 1 of 6')).toBeVisible();
    await pressButton('Submit');
    await advanceTime(10);

    const [{ body }] = listPosts(app, '/places');
    expect(body).toMatchObject({ name, category, lon, lat });
    expect(body.id).not.toBe(id);
    expect(listPosts(app, '/photos')).toHaveLength(1);
  });

  it('keeps the draft when the queue can neither store nor send it', async () => {
    routes['POST /photos'] = failWithNetworkError;
    await renderForm();
    await fillForm();
    const writeItem = AsyncStorage.setItem.getMockImplementation();
    AsyncStorage.setItem.mockImplementation((key, text) =>
      key === 'vadrouille.uploads' && text.includes('Moréac')
        ? Promise.reject(new Error('Storage is full'))
        : writeItem(key, text),
    );
    await pressButton('Submit');
    await advanceTime(10);
    AsyncStorage.setItem.mockImplementation(writeItem);

    expect(screen.getByText(/couldn’t be sent or saved/)).toBeVisible();
    expect(await AsyncStorage.getItem('vadrouille.submissionDrafts')).toContain('Moréac');
    expect(getPhotoDirectory().list()).toHaveLength(2);
  });

  it('recovers the photo taken while Android destroyed the app', async () => {
    const assets = [{ uri: 'file:///camera/image.jpg' }];
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets });
    await renderForm();

    expect(screen.getByText('Photos · 1 of 6')).toBeVisible();
    expect(getPhotoDirectory().list()).toHaveLength(1);
  });

  it('undoes the removal of photos, whose files are deleted only with the form', async () => {
    const app = await renderForm();
    await fillForm();
    await pressButton('Remove photo 1');
    await pressButton('Remove photo 1');
    await pressButton('Undo');
    await pressButton('Remove photo 2');
    expect(getPhotoDirectory().list()).toHaveLength(2);
    app.unmount();
    await advanceTime(0);
    expect(getPhotoDirectory().list()).toHaveLength(1);
  });

  it('keeps a rejected draft across a restart, and discards it once confirmed', async () => {
    routes['POST /places'] = replyWithError(422, 'invalid_input', { name: 'gibberish' });
    const app = await renderForm();
    await fillForm();
    await pressButton('Submit');
    expect(await screen.findByText(/couldn’t make sense/)).toBeVisible();
    app.unmount();

    const restartedApp = await renderForm();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Crique de Moréac');
    expect(listPosts(restartedApp, '/places')).toEqual([]);
    await pressButton('Close');
    expect(getPhotoDirectory().list()).toHaveLength(2);
    await pressButton('Discard the draft');
    expect(getPhotoDirectory().list()).toEqual([]);
  });

  it("restores a hike's removed GPX file, shows its error, and deletes its copy once sent", async () => {
    const pickedFile = new File(Paths.cache, 'ridge.gpx');
    pickedFile.create({ overwrite: true });
    pickedFile.write('<gpx/>');
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: pickedFile, canceled: false });
    const savePlace = routes['POST /places'];
    routes['POST /places'] = replyWithError(422, 'invalid_input', { gpx: 'track_far_from_pin' });
    const app = await renderForm();
    await fillForm();
    fireEvent.press(screen.getByRole('radio', { name: 'Hike' }));
    await pressButton('Attach a GPX file');
    expect(await screen.findByText('ridge.gpx')).toBeVisible();
    await pressButton('Remove the GPX file');
    expect(screen.queryByText('ridge.gpx')).toBeNull();
    await pressButton('Undo');
    await pressButton('Submit');
    expect(await screen.findByText(/doesn’t pass near the pin/)).toBeVisible();

    routes['POST /places'] = savePlace;
    await pressButton('Submit');
    expect(await screen.findByText('Pending')).toBeVisible();
    expect(listPosts(app, '/places').map(({ body }) => body.gpx)).toEqual(['<gpx/>', '<gpx/>']);
    expect(new Directory(Paths.document, 'unsent-tracks').list()).toEqual([]);
  });

  it('disables Submit with 5 pending submissions', async () => {
    submissions = Array(5).fill(PENDING_SUBMISSION);
    await renderForm();
    await fillForm();
    expect(screen.getByText(/5 places pending/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });
});

describe('the queue', () => {
  it('retries 3 times with backoff and the same id, then resumes on reconnect', async () => {
    const savePlace = routes['POST /places'];
    routes['POST /places'] = failWithNetworkError;
    const app = await renderQueue();
    const attemptCounts = [];
    for (const delayMs of [1000, 1000, 8000, 30_000, 600_000]) {
      await advanceTime(delayMs);
      attemptCounts.push(listPosts(app, '/places').length);
    }
    expect(attemptCounts).toEqual([1, 2, 3, 4, 4]);

    routes['POST /places'] = savePlace;
    act(() => onlineManager.setOnline(false));
    act(() => onlineManager.setOnline(true));
    expect(await screen.findByText('Everything is sent')).toBeVisible();
    expect(listPosts(app, '/places').map(({ body }) => body)).toEqual(
      Array(5).fill(UPLOAD_V1.payload),
    );
    expect(listPosts(app, '/photos')).toHaveLength(2);
  });

  it('sends nothing as another user, even in the middle of an upload', async () => {
    routes['POST /photos'] = async () => {
      routes['POST /photos'] = UPLOADED_PHOTO;
      await setSession({ token: 'other-token', user: createProfile({ id: TEST_PLACE.id }) });
      return UPLOADED_PHOTO;
    };
    const app = await renderQueue();
    await advanceTime(60_000);
    expect(screen.queryByText('Crique de Moréac')).toBeNull();
    expect(listPosts(app, '/photos')).toHaveLength(1);
    expect(listPosts(app, '/places')).toEqual([]);

    await act(() => setSession({ token: 'new-token', user }));
    await advanceTime(0);
    expect(listPosts(app, '/places')).toMatchObject([
      { headers: { Authorization: 'Bearer new-token' } },
    ]);
  });

  it('does not retry a 422, and opens the draft with its field message', async () => {
    routes['POST /places'] = replyWithError(422, 'invalid_input', { lat: 'outside_france' });
    const app = await renderQueue();
    await advanceTime(60_000);
    expect(listPosts(app, '/places')).toHaveLength(1);
    expect(screen.getByText(/must be in mainland France/)).toBeVisible();

    await pressButton('Edit');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Crique de Moréac');
    expect(screen.getByText(/must be in mainland France/)).toBeVisible();
    expect(getPhotoDirectory().list()).toHaveLength(2);
  });

  it('finds its photos after the document directory has moved', async () => {
    routes['POST /photos'] = failWithNetworkError;
    const app = await renderForm();
    await fillForm();
    await pressButton('Submit');
    expect(await screen.findByText('Waiting to send')).toBeVisible();
    app.unmount();

    const movedDirectory = new Directory(Paths.cache, 'moved');
    const files = getPhotoDirectory().list();
    const documentSpy = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);
    getPhotoDirectory().create({ intermediates: true });
    for (const file of files) await file.move(getPhotoDirectory());
    routes['POST /photos'] = UPLOADED_PHOTO;
    await renderApp('/my-submissions', { user, routes });
    expect(await screen.findByText('Pending')).toBeVisible();
    documentSpy.mockRestore();
  });

  it('removes the uploads and files of a deleted account', async () => {
    routes['POST /photos'] = failWithNetworkError;
    await renderQueue();
    await act(async () => {
      await setDeletionPending(true);
      expireSession(getSession().token);
    });
    expect(uploadsStore.getState()).toEqual([]);
    expect(getPhotoDirectory().list()).toEqual([]);
  });
});

it('zooms a photo around the focal point and within its edges', () => {
  const bounds = { width: 400, height: 800, aspectRatio: 2 };
  const zoom = scaleAroundPoint(IDENTITY_ZOOM, 2, { x: 300, y: 400 }, bounds);
  expect(zoom).toEqual({ scale: 2, x: -100, y: 0 });
  expect(clampZoom({ scale: 2, x: 900, y: 50 }, bounds)).toEqual({ scale: 2, x: 200, y: 0 });
});
