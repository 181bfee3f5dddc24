import { useLocales } from 'expo-localization';

export function setDeviceLanguage(languageCode) {
  jest.mocked(useLocales).mockReturnValue([{ languageCode }]);
}
