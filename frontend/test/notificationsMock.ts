export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

export const getPermissionsAsync = jest.fn(async () => GRANTED);
export const requestPermissionsAsync = jest.fn(async () => GRANTED);
export const setNotificationChannelAsync = jest.fn(async () => null);
export const scheduleNotificationAsync = jest.fn(async ({ identifier }) => identifier);
export const dismissAllNotificationsAsync = jest.fn(async () => undefined);
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = () => ({ remove: () => undefined });
