import type { UploadedPhoto } from '@vadrouille/domain/photos/photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { RemotePhoto } from '@/features/photos/RemotePhoto';
import { useVote } from '@/features/votes/useVote';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

interface EntryTileProps {
  entry: UploadedPhoto;
  onPress: () => void;
}

export function EntryTile({ entry, onPress }: EntryTileProps): ReactElement {
  const { t } = useTranslation(['challenges', 'community']);
  const styles = useStyles();
  const { helpfulCount, viewerVote } = useVote('photo', entry);
  const name = entry.author?.displayName ?? t('community:unnamedAuthor');
  return (
    <PressableScale
      aria-label={t('openEntry', { name, count: helpfulCount })}
      style={styles.tile}
      onPress={onPress}
    >
      <RemotePhoto url={entry.thumbnailUrl} style={StyleSheet.absoluteFill} />
      <View style={styles.votes}>
        <Icon name={viewerVote === 'helpful' ? 'thumb-up-alt' : 'thumb-up-off-alt'} size={16} />
        <Text variant="label">{helpfulCount}</Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  votes: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
