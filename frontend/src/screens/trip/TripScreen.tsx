import type { Trip } from '@vadrouille/domain/trips/trip';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MissingTripScreen } from '@/features/trips/MissingTripScreen';
import { TRIPS_HREF } from '@/features/trips/tripNavigation';
import { useTrip } from '@/features/trips/tripsStore';
import { useTripSubtitle } from '@/features/trips/useTripSubtitle';
import { contentColumn, spacing } from '@/theme/metrics';

import { AddStopsSheet } from './AddStopsSheet';
import { EditTripSheet } from './EditTripSheet';
import { GpxCard } from './GpxCard';
import { OfflineCard } from './OfflineCard';
import { StopList } from './StopList';
import { TripChecklist } from './TripChecklist';
import { TripMap } from './TripMap';
import { useTripLegs } from './useTripLegs';

const VIEWS = ['stops', 'checklist', 'offline'] as const;

function TripContent({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation(['tripScreen', 'trips']);
  const legs = useTripLegs(trip);
  const [view, setView] = useState<(typeof VIEWS)[number]>('stops');
  return (
    <>
      <TripMap trip={trip} legs={legs} />
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <SegmentedControl
          label={t('views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
        {view === 'stops' && <StopList trip={trip} legs={legs} />}
        {view === 'checklist' && <TripChecklist trip={trip} />}
        {view === 'offline' && <OfflineCard trip={trip} legs={legs} />}
        {view === 'offline' && <GpxCard trip={trip} legs={legs} />}
      </ScrollView>
    </>
  );
}

export function TripScreen(): ReactElement {
  const { t } = useTranslation(['tripScreen', 'trips']);
  const formatSubtitle = useTripSubtitle();
  const trip = useTrip(useLocalSearchParams<{ id: string }>().id);
  const [sheet, setSheet] = useState<'edit' | 'add' | null>(null);
  if (!trip) return <MissingTripScreen />;

  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        icon="edit"
        color="textSecondary"
        label={t('edit.title')}
        onPress={() => setSheet('edit')}
      />
      {trip.stops.length > 0 && (
        <IconButton
          icon="add"
          variant="primary"
          label={t('trips:add.title')}
          onPress={() => setSheet('add')}
        />
      )}
    </View>
  );
  return (
    <Screen
      title={trip.name}
      fullWidth={trip.stops.length > 0}
      scrollable={trip.stops.length === 0}
      edges={['top', 'bottom']}
      header={
        // The sheets are outside the content, which remounts when the first stop is added.
        <>
          <ScreenHeader
            title={trip.name}
            subtitle={formatSubtitle(trip)}
            hasBackButton
            parentHref={TRIPS_HREF}
            trailing={buttons}
          />
          {sheet === 'edit' && <EditTripSheet trip={trip} onClose={() => setSheet(null)} />}
          {sheet === 'add' && <AddStopsSheet trip={trip} onClose={() => setSheet(null)} />}
        </>
      }
    >
      {trip.stops.length > 0 ? (
        <TripContent trip={trip} />
      ) : (
        <EmptyState
          icon="add-location-alt"
          title={t('noStops.title')}
          message={t('noStops.message')}
          action={{ label: t('trips:add.title'), onPress: () => setSheet('add') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.xs },
});
