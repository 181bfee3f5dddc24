import type { Passage } from '@vadrouille/domain/departure/plan-departure';
import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { clampValue } from '@vadrouille/domain/math/clamp-value';
import { classifyHour } from '@vadrouille/domain/weather/hour-condition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { WeatherIcon } from '@/features/weather/WeatherIcon';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

const ICON_SIZE = 20;
/** The shares of the distance at which a passage is shown. */
const SHOWN_SHARES = [0, 0.25, 0.5, 0.75, 1];
/** A walk that rises less has no highest point worth naming. */
const MIN_SUMMIT_HEIGHT_M = 50;

export interface ShownPassage extends Passage {
  role?: 'start' | 'highest' | 'finish';
}

/** Keeps five passages. The highest point replaces the nearest of the three in the middle. */
export function selectShownPassages(passages: readonly Passage[]): ShownPassage[] {
  const [start, finish] = [passages[0]!, passages.at(-1)!];
  const highest = passages.reduce((left, right) =>
    right.elevationM > left.elevationM ? right : left,
  );
  const hasSummit =
    highest.elevationM - Math.max(start.elevationM, finish.elevationM) >= MIN_SUMMIT_HEIGHT_M;
  const lastIndex = SHOWN_SHARES.length - 1;
  const summitIndex = clampValue(
    Math.round((highest.distanceM / finish.distanceM) * lastIndex),
    1,
    lastIndex - 1,
  );
  return SHOWN_SHARES.map((share, index): ShownPassage => {
    if (index === 0) return { ...start, role: 'start' };
    if (index === lastIndex) return { ...finish, role: 'finish' };
    if (hasSummit && index === summitIndex) return { ...highest, role: 'highest' };
    return passages.find(({ distanceM }) => distanceM >= share * finish.distanceM)!;
  });
}

export function PassageIcon({ weather, hazard, isDark }: Passage): ReactElement | null {
  const condition = weather && classifyHour(weather);
  if (hazard === 'storm') return <Icon name="thunderstorm" color="danger" size={ICON_SIZE} />;
  if (hazard === 'wind') return <Icon name="air" color="warning" size={ICON_SIZE} />;
  if (isDark && !hazard) return <Icon name="bedtime" color="cloud" size={ICON_SIZE} />;
  return condition && <WeatherIcon condition={condition} size={ICON_SIZE} />;
}

interface PassageRowProps {
  passage: ShownPassage;
  hasProfile: boolean;
}

function PassageRow({ passage, hasProfile }: PassageRowProps): ReactElement {
  const { t } = useTranslation('departure');
  const { formatDegrees, formatElevation, formatSpeed, formatTrackDistance } = useFormatters();
  const formatDate = useDateFormatter();
  const styles = useStyles();
  const { role, weather, hazard, isDark } = passage;
  const details = [
    hasProfile && formatElevation(passage.elevationM),
    hazard && t(`hazard.${hazard}`),
    isDark && t('dark'),
    weather && t('gusts', { speed: formatSpeed(weather.gustKmh) }),
  ];
  const detailText = capitalizeText(details.filter(Boolean).join(' · '));
  return (
    <View accessible testID="passage" style={styles.row}>
      <Text variant="label">{formatDate(passage.timeMs, 'parisTime')}</Text>
      <View style={styles.texts}>
        <Text variant="label">
          {role ? t(`passage.${role}`) : formatTrackDistance(passage.distanceM / 1000)}
        </Text>
        {detailText !== '' && (
          <Text variant="caption" color={hazard === 'storm' ? 'danger' : 'textSecondary'}>
            {detailText}
          </Text>
        )}
      </View>
      <PassageIcon {...passage} />
      {weather && (
        <Text variant="label" align="right" style={styles.temperature}>
          {formatDegrees(weather.temperatureC)}
        </Text>
      )}
    </View>
  );
}

interface PassageListProps {
  passages: readonly ShownPassage[];
  hasProfile: boolean;
}

export function PassageList({ passages, hasProfile }: PassageListProps): ReactElement {
  return (
    <View>
      {passages.map((passage, index) => (
        <PassageRow key={index} passage={passage} hasProfile={hasProfile} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1 },
  temperature: { minWidth: 28 },
}));
