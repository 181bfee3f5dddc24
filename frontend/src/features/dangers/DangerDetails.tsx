import type { Danger } from '@vadrouille/domain/dangers/danger';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useApi } from '@/services/api/useApi';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/metrics';

import { useDangerAge, useDangerValidity } from './dangerText';

export function DangerDetails({ danger }: { danger: Danger }): ReactElement {
  const { t } = useTranslation('dangers');
  const { resolveApiUrl } = useApi();
  const styles = useStyles();
  // Offline regions contain no photo of a danger.
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);
  const statusText = [useDangerAge(danger), useDangerValidity(danger)].join(' · ');
  return (
    <>
      {danger.note !== '' && <Text selectable>{danger.note}</Text>}
      {danger.photo && !hasPhotoFailed && (
        <Image
          accessible
          source={resolveApiUrl(danger.photo.url)}
          accessibilityLabel={t('photo')}
          contentFit="contain"
          cachePolicy="memory"
          onError={() => setHasPhotoFailed(true)}
          style={styles.photo}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {statusText}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { height: 260, borderRadius: radii.md, backgroundColor: colors.skeleton },
}));
