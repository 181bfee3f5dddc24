export const CameraType = { back: 'back' };
export const getPendingResultAsync = jest.fn(async () => null);
export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const launchCameraAsync = jest.fn(async () => ({
  assets: [{ uri: 'file:///camera/image.jpg' }],
}));
export const launchImageLibraryAsync = jest.fn(async () => ({
  assets: [{ uri: 'file:///a/image.jpg' }, { uri: 'file:///b/image.jpg' }],
}));
