import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { isVisitable } from '@vadrouille/domain/places/access';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useAlertText } from '@/features/bulletins/useAlertText';
import { DifficultyBadge } from '@/features/trails/DifficultyBadge';
import { useTrailSummaryText } from '@/features/trails/trailText';
import { TodayWeather } from '@/features/weather/TodayWeather';
import { useTodayWeatherText } from '@/features/weather/useTodayWeatherText';
import { WeatherIcon } from '@/features/weather/WeatherIcon';
import type { IllustrationPalette } from '@/theme/illustrationPalettes';

import { getAccessRestriction } from './accessRestriction';
import { CategoryBadge } from './CategoryBadge';
import { FavoriteButton } from './FavoriteButton';
import { PlaceCardImage } from './PlaceCardImage';
import { formatCommune, formatPlaceLocality } from './placeLocality';
import { openPlace } from './placeNavigation';
import { useFavorableDayLines } from './useFavorableDayLines';
import { useMarketDayGroups } from './useMarketDayGroups';
import { usePlaceCardStyles } from './usePlaceCardStyles';
import { type PlaceFact, usePlaceFacts } from './usePlaceFacts';
import { useTypicalHighText } from './useTypicalHighText';

interface PlaceCardProps {
  place: PlaceSummary;
  /** For a row of cards: shortens the texts and fills the parent's height. */
  isCompact?: boolean;
  palette?: IllustrationPalette;
}

export function PlaceCard({ place, isCompact = false, palette }: PlaceCardProps): ReactElement {
  const { t } = useTranslation(['common', 'places', 'trails']);
  const styles = usePlaceCardStyles();
  const facts = usePlaceFacts(place);
  const alertText = useAlertText(place.alerts);
  const dayLines = useFavorableDayLines(place);
  const typicalHighText = useTypicalHighText(place);
  const restriction = getAccessRestriction(place);
  const accessText = restriction && t(`places:access.${restriction.access}`);
  const hoursText = place.hasUnknownHours && t('places:unknownHours');
  const weatherToday =
    dayLines.length === 0 && !typicalHighText && isVisitable(place)
      ? place.weatherToday
      : undefined;
  const weatherText = useTodayWeatherText(weatherToday);
  const marketDaysText = capitalizeText(
    useMarketDayGroups(place, 'shortWeekday')
      .map(({ dayNames, season }) => `${dayNames.join(', ')} ${season}`.trim())
      .join(' · '),
  );
  const locality = place.trail ? '' : formatPlaceLocality(place);
  // A hike's statistics use the locality's line, so the footer has it if there is no distance.
  const footerLocality =
    place.trail && place.distanceKm === undefined
      ? (formatCommune(place) ?? place.department)
      : null;
  const trailText = useTrailSummaryText(place.trail);
  const difficulty = place.trail?.difficulty;
  const listFactLabels = (row: PlaceFact['row']): string[] =>
    facts.filter((fact) => fact.row === row).map((fact) => fact.text);
  // Voice control matches the visible texts as one sequence, so the other texts come last.
  const labelParts = [
    place.name,
    t(`category.${place.category}`),
    accessText,
    hoursText,
    difficulty && t(`trails:difficulty.${difficulty}`),
    alertText,
    locality,
    trailText,
    marketDaysText,
    footerLocality,
    ...listFactLabels('footer'),
    typicalHighText && `${typicalHighText}, ${t('places:typicalHighDescription')}`,
    weatherText?.accessibilityLabel,
    ...dayLines.map(({ text }) => text),
    ...facts.map((fact) => fact.description),
    ...listFactLabels('figures'),
    ...listFactLabels('badges'),
  ];

  const renderFacts = (row: PlaceFact['row']): ReactElement[] =>
    facts
      .filter((fact) => fact.row === row)
      .map(({ icon, iconColor, text }) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} color={iconColor} size={15} />
          {row === 'footer' && <Text variant="label">{text}</Text>}
        </View>
      ));

  return (
    <View testID="place-card" style={isCompact && styles.fullHeight}>
      <PressableScale
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => openPlace(place.id)}
        style={[styles.card, isCompact && styles.fullHeight]}
      >
        <PlaceCardImage place={place} palette={palette} style={styles.image} />
        <View style={styles.body}>
          <View style={styles.heading}>
            <Text variant="subtitle" numberOfLines={isCompact ? 1 : 3}>
              {place.name}
            </Text>
            <View style={styles.badgeRow}>
              <CategoryBadge category={place.category} />
              {accessText && (
                <Badge label={accessText} icon={restriction.icon} tone={restriction.tone} />
              )}
              {hoursText && <Badge label={hoursText} icon="schedule" tone="warning" />}
              {difficulty && <DifficultyBadge difficulty={difficulty} />}
              {alertText !== undefined && <Badge label={alertText} icon="warning" tone="danger" />}
              {renderFacts('badges')}
            </View>
          </View>
          {locality !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={isCompact ? 1 : 3}>
              {locality}
            </Text>
          )}
          {place.trail && (
            <View style={styles.fact}>
              <Text variant="caption" color="textSecondary" style={styles.figures}>
                {trailText}
              </Text>
              {renderFacts('figures')}
            </View>
          )}
          {marketDaysText !== '' && (
            <View style={styles.fact}>
              <Icon name="event" color="textSecondary" size={15} />
              <Text variant="caption" color="textSecondary" style={styles.figures}>
                {marketDaysText}
              </Text>
            </View>
          )}
          <View style={styles.facts}>
            {footerLocality !== null && (
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.footerLocality}
              >
                {footerLocality}
              </Text>
            )}
            {renderFacts('footer')}
            {weatherToday && <TodayWeather weather={weatherToday} />}
            {typicalHighText !== undefined && (
              <View style={[styles.fact, styles.trailingFact]}>
                <Icon name="thermostat" color="textSecondary" size={15} />
                <Text variant="label">{typicalHighText}</Text>
              </View>
            )}
          </View>
          {dayLines.map(({ text, condition }) => (
            <View key={text} style={styles.fact}>
              <WeatherIcon condition={condition} size={18} />
              <Text variant="caption" style={styles.figures}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      </PressableScale>
      {/* A sibling of the card, since screen readers cannot reach a button inside a button. */}
      <View style={styles.favoriteButton}>
        <FavoriteButton place={place} />
      </View>
    </View>
  );
}
