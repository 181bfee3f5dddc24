import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { restoreSession } from '@/services/session/session';
import { hydratePersistedStores } from '@/services/storage/createPersistedStore';
import { BUNDLED_FONTS } from '@/theme/typography';

import './persistedStores';

/** True once stored state is read and the fonts have loaded, or failed and left system fonts. */
export function useIsAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...BUNDLED_FONTS, ...MaterialIcons.font });
  const [areStoresHydrated, setAreStoresHydrated] = useState(false);

  useEffect(() => {
    void Promise.all([hydratePersistedStores(), restoreSession()]).then(() =>
      setAreStoresHydrated(true),
    );
  }, []);

  return areStoresHydrated && (areFontsLoaded || fontError !== null);
}
