import { render, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { SponsorAdSlot } from '@/features/ads/SponsorAdSlot';
import { AppProviders } from '@/shell/AppProviders';

import { advanceTime } from '../../../test/advanceTime';
import { createPhoto } from '../../../test/contributionFactory';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createProfile } from '../../../test/storeSession';
import { failWithNetworkError, replyWithError } from '../../../test/stubHttp';

jest.mock('expo-image-manipulator', () => require('../../../test/imageManipulatorMock'));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///a/image.jpg' }] }),
}));

const user = createProfile();
const CHALLENGE = {
  id: '00000000-0000-4000-8000-0000000000c1',
  month: '2027-06',
  theme: { fr: 'Villages perchés', en: 'Hilltop villages' },
  rules: { fr: '', en: 'No drones.' },
  startsAt: '2027-05-31T22:00:00.000Z',
  endsAt: '2027-06-30T22:00:00.000Z',
  status: 'open',
  winner: null,
  winningVoteCount: null,
  viewerEntry: null,
};

const createRoutes = (overrides = {}) => ({
  '/challenges/current': CHALLENGE,
  [`/challenges/${CHALLENGE.id}/entries`]: {
    items: [createPhoto(1, { helpful: 2 })],
    nextCursor: null,
  },
  ...overrides,
});

async function sendEntry() {
  await screen.findByText('Hilltop villages');
  await pressButton('Enter');
  await pressButton('Library');
  await pressButton('Send my entry');
  await advanceTime(1000);
}

it('counts a queued entry as entered, and sends it after a restart', async () => {
  const offlineApp = await renderApp('/community', {
    user,
    routes: createRoutes({ 'POST /photos': failWithNetworkError }),
  });
  await sendEntry();
  await pressButton('Enter');
  expect(await screen.findByText('You have already entered this challenge')).toBeOnTheScreen();
  offlineApp.unmount();

  const postPhoto = jest.fn(() => createPhoto(2, { userId: user.id, placeId: null }));
  await renderApp('/community', { user, routes: createRoutes({ 'POST /photos': postPhoto }) });
  await advanceTime(1000);

  expect(postPhoto).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Ends 30 Jun 2027')).toBeOnTheScreen();
  expect(screen.getByText(/No drones/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Entry by Explorer 1, 2 Helpful votes' }),
  ).toBeOnTheScreen();
});

it('keeps the form open when the challenge has closed meanwhile', async () => {
  const routes = createRoutes({ 'POST /photos': replyWithError(409, 'challenge_not_open') });
  await renderApp('/community', { user, routes });

  await sendEntry();

  expect(screen.getByText('This challenge isn’t taking entries.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send my entry' })).toBeEnabled();
});

it('offers no entry in a closed challenge, and marks its winning photo as deleted', async () => {
  const challenge = { ...CHALLENGE, status: 'closed', winningVoteCount: 3 };
  await renderApp('/community', { routes: createRoutes({ '/challenges/current': challenge }) });

  expect(await screen.findByText('The winning photo is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Enter' })).toBeNull();
});

it.each([
  [true, /once a moderator has checked an entry/],
  [false, /There is no winner/],
])('explains a closed challenge with no winner (pending: %s)', async (isResultPending, text) => {
  const challenge = { ...CHALLENGE, status: 'closed', isResultPending };
  await renderApp('/community', { routes: createRoutes({ '/challenges/current': challenge }) });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('offers no Helpful vote on an entry of a closed challenge', async () => {
  const routes = createRoutes({
    [`/challenges/${CHALLENGE.id}`]: { ...CHALLENGE, status: 'closed' },
  });
  await renderApp(`/challenge/${CHALLENGE.id}?photo=${createPhoto(1).id}`, { user, routes });

  expect(await screen.findByText('Voting closed · 2 votes')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Not appropriate');
});

describe('SponsorAdSlot', () => {
  async function renderSlot(sponsorRoute) {
    const app = await renderApp('/contact', { user, routes: { '/sponsors': sponsorRoute } });
    app.unmount();
    render(
      <AppProviders services={app.services}>
        <SponsorAdSlot slotIndex={3} />
      </AppProviders>,
    );
    await advanceTime(100);
    return app;
  }

  it('shows a labelled sponsor banner, requested without any identifier', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const banner = {
      url: 'https://example.org/',
      imageUrl: null,
      fr: { title: 'Refuge', message: 'Une nuit' },
      en: { title: 'Hut', message: 'One night' },
    };
    const { requests } = await renderSlot({ items: [banner] });

    await screen.findByText('Hut');
    await pressButton('Ad. Hut. One night');

    expect(openUrl).toHaveBeenCalledWith(banner.url);
    const { headers, params } = requests.find(({ path }) => path === '/sponsors');
    expect([headers.Authorization, params]).toEqual([undefined, {}]);
  });

  it('shows the house banner without a sponsor', async () => {
    await renderSlot({ items: [] });

    expect(await screen.findByText('Leave nothing behind')).toBeOnTheScreen();
  });
});
