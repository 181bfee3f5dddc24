import { getLocales, useLocales } from 'expo-localization';

export function setDeviceLanguage(languageCode) {
  jest.mocked(useLocales).mockReturnValue([{ languageCode }]);
  jest.mocked(getLocales).mockReturnValue([{ languageCode }]);
}
