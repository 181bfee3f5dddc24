import * as Notifications from 'expo-notifications';
import { screen } from 'expo-router/testing-library';

import { getNotificationPermission } from '@/services/notifications/systemNotifications';
import { openAppSettings } from '@/services/openAppSettings';

import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createProfile } from '../../../test/storeSession';

jest.mock('@/services/openAppSettings');

const SETTINGS = {
  danger: false,
  submission: true,
  moderation: true,
  reply: true,
  challenge: true,
};

function setPermission(status, granted, canAskAgain) {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
}

// Each row is a reply of expo-notifications' native modules.
it.each([
  ['iOS before the prompt', ['undetermined', false, true], 'undetermined'],
  ['Android 13 before the prompt, or after one denial', ['denied', false, true], 'undetermined'],
  ['a final denial', ['denied', false, false], 'denied'],
  ['Android 13 with notifications switched off', ['denied', true, true], 'denied'],
  ['an acceptance', ['granted', true, true], 'granted'],
])('reads the permission for %s', async (_state, reply, expectedPermission) => {
  setPermission(...reply);

  expect(await getNotificationPermission()).toBe(expectedPermission);
});

it('prompts again after a first denial, and opens the settings after a final one', async () => {
  setPermission('denied', false, true);
  await renderApp('/notification-settings', {
    user: createProfile(),
    routes: { '/me/notification-settings': SETTINGS },
  });

  await screen.findByRole('button', { name: 'Allow' });
  await pressButton('Allow');
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () =>
    setPermission('denied', false, false),
  );
  await pressButton('Allow');
  await screen.findByRole('button', { name: 'Open settings' });
  await pressButton('Open settings');

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(2);
  expect(openAppSettings).toHaveBeenCalledTimes(1);
});
