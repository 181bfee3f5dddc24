import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureItems } from './secureStoreMock';

export const TEST_TOKEN = 'test-token';

/** Returns an explorer's profile, in the format of version 1 of the account store. */
export function createProfile(overrides = {}) {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    email: 'camille@example.org',
    displayName: 'Camille',
    locale: 'en',
    role: 'explorer',
    acceptsTerms: true,
    isProfileComplete: true,
    suspensionReason: null,
    createdAt: '2026-05-14T10:00:00.000Z',
    submissionCount: 0,
    reviewCount: 0,
    photoCount: 0,
    ...overrides,
  };
}

/** Writes what an earlier sign-in of `user` leaves on the device. */
export async function storeSession(user) {
  const credential = { userId: user.id, token: TEST_TOKEN };
  secureItems.set('vadrouille.credential', JSON.stringify({ version: 1, state: credential }));
  await AsyncStorage.setItem('vadrouille.account', JSON.stringify({ version: 1, state: { user } }));
}
