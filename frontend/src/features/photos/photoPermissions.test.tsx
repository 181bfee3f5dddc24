import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { screen } from 'expo-router/testing-library';

import { advanceTime } from '../../../test/advanceTime';
import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createProfile } from '../../../test/storeSession';

jest.mock('expo-image-manipulator', () => require('../../../test/imageManipulatorMock'));
jest.mock('expo-image-picker', () => require('../../../test/imagePickerMock'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

async function renderForm() {
  const locationProvider = createFakeLocationProvider({ coordinates: { lon: -2.79, lat: 47.62 } });
  await renderApp('/submit-place', { user: createProfile(), services: { locationProvider } });
  await advanceTime(10);
}

it('explains a denied camera and links to the settings', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: false,
  });
  await renderForm();
  await pressButton('Camera');
  expect(screen.getByText(/needs the camera/)).toBeVisible();
  await pressButton('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await pressButton('Camera');
  expect(screen.getByText('Photos · 1 of 6')).toBeVisible();
});

it('prompts again for a camera permission that the system can still prompt for', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: true,
  });
  await renderForm();
  await pressButton('Camera');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(screen.queryByText('Open settings')).toBeNull();

  await pressButton('Try again');
  expect(screen.getByText('Photos · 1 of 6')).toBeVisible();
});

it.each([
  ['Camera', 'launchCameraAsync', 'ERR_MISSING_CAMERA_PERMISSION', /needs the camera/],
  ['Camera', 'launchCameraAsync', 'ERR_USER_REJECTED_PERMISSIONS', /needs the camera/],
  ['Library', 'launchImageLibraryAsync', 'ERR_USER_REJECTED_PERMISSIONS', /access to your photos/],
])(
  'links to the settings when %s rejects in %s with %s',
  async (name, method, code, expectedText) => {
    ImagePicker[method].mockRejectedValueOnce(Object.assign(new Error(code), { code }));
    await renderForm();
    await pressButton(name);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  },
);
