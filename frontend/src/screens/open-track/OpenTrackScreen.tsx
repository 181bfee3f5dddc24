import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { pickTrackFile } from '@/features/walks/pickTrackFile';
import { WALKS_HREF } from '@/services/walks/walkNavigation';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { TrackChoice } from './TrackChoice';
import { useTrackImport } from './useTrackImport';

export function OpenTrackScreen(): ReactElement {
  const { t } = useTranslation('openTrack');
  const { colors } = useTheme();
  const { isBusy, file, errorText, selectTracks } = useTrackImport();
  useAnnouncement(errorText);

  function renderContent(): ReactElement {
    if (isBusy) {
      return (
        <View style={styles.progress}>
          <ActivityIndicator size="large" aria-label={t('reading')} color={colors.primary} />
          <Text color="textSecondary">{t('reading')}</Text>
        </View>
      );
    }
    if (file) {
      return (
        <>
          {errorText !== undefined && <Banner tone="warning" message={errorText} />}
          <TrackChoice file={file} onSelect={(tracks) => selectTracks(file, tracks)} />
        </>
      );
    }
    return (
      <EmptyState
        icon={errorText ? 'error-outline' : 'folder-open'}
        title={t(errorText ? 'failure' : 'formats')}
        message={errorText ?? t(Platform.OS === 'web' ? 'dropHint' : 'openWithHint')}
        action={{ label: t('choose'), onPress: () => void pickTrackFile() }}
      />
    );
  }

  return (
    <Screen
      scrollable
      title={t('title')}
      edges={['top', 'bottom']}
      header={<ScreenHeader hasBackButton title={t('title')} parentHref={WALKS_HREF} />}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
