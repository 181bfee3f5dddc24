import { useQueryClient } from '@tanstack/react-query';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TownSearch } from '@/features/filters/TownSearch';
import { useLocale } from '@/i18n/useLocale';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import { MOVEMENTS, simulationStore, SPEED_FACTORS, updateSimulation } from './simulationStore';

const MESSAGES = {
  en: {
    title: 'Simulated location',
    hint: 'Choose a town to replace the real position.',
    movement: 'During navigation or recording',
    speed: 'Speed',
    pause: 'Pause',
    follow: 'Follow',
    stray: 'Stray',
    changeTown: 'Change town',
    reset: 'Use the real position',
  },
  fr: {
    title: 'Position simulée',
    hint: 'Choisissez une ville pour remplacer la position réelle.',
    movement: 'Pendant le guidage ou l’enregistrement',
    speed: 'Vitesse',
    pause: 'Pause',
    follow: 'Suivre',
    stray: 'S’écarter',
    changeTown: 'Changer de ville',
    reset: 'Utiliser la position réelle',
  },
};

/** A tab in the left margin of every screen, which opens the settings of the simulated location. */
export function SimulatedLocationControl(): ReactElement {
  const messages = MESSAGES[useLocale()];
  const styles = useStyles();
  const queryClient = useQueryClient();
  const [view, setView] = useState<'settings' | 'town' | null>(null);
  const { position, movement, speedFactor } = simulationStore.useStore((simulation) => simulation);

  function selectPosition(selection: Coordinates | null): void {
    updateSimulation({ position: selection && { lon: selection.lon, lat: selection.lat } });
    void queryClient.invalidateQueries({ queryKey: ['location'] });
    setView(null);
  }

  return (
    <SafeAreaProvider style={styles.overlay}>
      <PressableScale
        aria-label="GPS"
        hitSlop={spacing.md}
        style={styles.tab}
        onPress={() => setView('settings')}
      >
        <Icon name={position ? 'edit-location-alt' : 'gps-fixed'} color="onPrimary" size={14} />
      </PressableScale>
      <Sheet visible={view !== null} title={messages.title} onClose={() => setView(null)}>
        <View style={styles.content}>
          {position && view === 'settings' ? (
            <>
              <Text>{messages.movement}</Text>
              <SegmentedControl
                label={messages.movement}
                options={MOVEMENTS.map((value) => ({ value, label: messages[value] }))}
                value={movement}
                onChange={(value) => updateSimulation({ movement: value })}
              />
              <Text>{messages.speed}</Text>
              <SegmentedControl
                label={messages.speed}
                options={SPEED_FACTORS.map((value) => ({ value, label: `×${value}` }))}
                value={speedFactor}
                onChange={(value) => updateSimulation({ speedFactor: value })}
              />
              <Button
                label={messages.changeTown}
                variant="secondary"
                onPress={() => setView('town')}
              />
              <Button
                label={messages.reset}
                variant="secondary"
                onPress={() => selectPosition(null)}
              />
            </>
          ) : (
            <>
              <Text>{messages.hint}</Text>
              <TownSearch onSelect={selectPosition} />
            </>
          )}
        </View>
      </Sheet>
    </SafeAreaProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-start',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  tab: {
    width: spacing.lg,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: spacing.md,
    borderBottomRightRadius: spacing.md,
    backgroundColor: colors.primary,
  },
  content: { gap: spacing.md },
}));
