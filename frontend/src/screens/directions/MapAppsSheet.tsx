import { useMutation } from '@tanstack/react-query';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { TravelMode } from '@vadrouille/domain/routing/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

import { listMapAppLinks } from './mapAppLinks';

const APP_ICONS = {
  apple: 'near-me',
  google: 'map',
  waze: 'directions-car',
  system: 'apps',
} as const;

interface MapAppsSheetProps {
  destination: Coordinates;
  mode: TravelMode;
  onClose: () => void;
}

export function MapAppsSheet({ destination, mode, onClose }: MapAppsSheetProps): ReactElement {
  const { t } = useTranslation('directions');
  const { mutate: openUrl, isError } = useMutation({
    // Unlike expo-linking, React Native's `Linking` opens a new tab on the web.
    mutationFn: (url: string) => Linking.openURL(url),
    onSuccess: onClose,
  });
  return (
    <Sheet visible title={t('mapApps.title')} onClose={onClose}>
      {isError && <Banner tone="danger" message={t('mapApps.failed')} />}
      <ListGroup>
        {listMapAppLinks(destination, mode).map(({ app, url }) => (
          <ListRow
            key={app}
            icon={APP_ICONS[app]}
            label={t(`mapApps.${app}`)}
            actionIcon="open-in-new"
            onPress={() => openUrl(url)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
