import AsyncStorage from '@react-native-async-storage/async-storage';
import { RECENT_ROUTE_TTL_MS } from '@vadrouille/domain/offline/route-reuse';

import { createFix, createRoute } from '../../../../test/factories/navigation-factory';
import { createProfile } from '../../../test/storeSession';
import { readTextFile, writeTextFile } from '../files/textFiles';
import { expireSession, setDeletionPending, setSession } from '../session/session';
import { backupExcludedStorage } from '../storage/backupExcludedStorage';
import {
  deleteExpiredRoutes,
  findRecentRoute,
  saveRecentRoute,
  startRouteCleanup,
} from './recentRoutes';

const STORAGE_KEY = 'vadrouille.recentRoutes';

test('a route of version 0.2 loses its stored origin, stays usable for 7 days, and is deleted', async () => {
  const id = '00000000-0000-4000-8000-000000000001';
  const ends = { from: createFix([3, 7]), to: createFix([0, 1000]) };
  const route = createRoute([
    [0, 0],
    [0, 1000],
  ]);
  const state = { entries: [{ id, ...ends, mode: 'walk' }] };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, state }));
  await writeTextFile(`routes/${id}.json`, JSON.stringify({ version: 1, route }));

  await deleteExpiredRoutes();
  await deleteExpiredRoutes();
  expect(await findRecentRoute(ends, 'walk')).not.toBeNull();
  expect(await backupExcludedStorage.getItem(STORAGE_KEY)).not.toContain('"from"');

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + RECENT_ROUTE_TTL_MS + 1000);
  expect(await findRecentRoute(ends, 'walk')).toBeNull();
  await deleteExpiredRoutes();
  expect(await readTextFile(`routes/${id}.json`)).toBeNull();
});

test.each([
  ['keeps the routes when a session expires', false],
  ['deletes the routes with the account', true],
])('%s', async (_title, isAccountDeleted) => {
  const ends = { from: createFix([0, 0]), to: createFix([0, 1000]) };
  startRouteCleanup((error) => {
    throw error;
  });
  await saveRecentRoute(
    ends,
    createRoute([
      [0, 0],
      [0, 1000],
    ]),
  );
  await setSession({ token: 'token', user: createProfile() });
  await setDeletionPending(isAccountDeleted);

  expireSession('token');
  // Writes are serialized, so this one ends after any deletion.
  await deleteExpiredRoutes();
  expect((await findRecentRoute(ends, 'walk')) === null).toBe(isAccountDeleted);
});
