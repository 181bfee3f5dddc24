import { LANGUAGE_TAGS, type Locale } from '@vadrouille/domain/i18n/locale';
import { roundToTenth } from '@vadrouille/domain/math/round-to-tenth';
import { splitDuration } from '@vadrouille/domain/trails/duration';
import {
  convertCelsiusToFahrenheit,
  convertKmToMiles,
  convertMetersToFeet,
  convertMmToInches,
} from '@vadrouille/domain/units/conversions';
import type { UnitSystem } from '@vadrouille/domain/units/unit-system';

/** Every argument is metric; the result is in the user's language and unit system. */
export interface Formatters {
  formatNumber: (value: number, fractionDigits?: number) => string;
  formatDistance: (distanceKm: number) => string;
  /** A length of trail, which always has one decimal. */
  formatTrackDistance: (distanceKm: number) => string;
  /** Such as "45 min", "1 h 48 min" or "32 h". */
  formatDuration: (durationMin: number) => string;
  formatPercent: (valuePct: number) => string;
  formatElevation: (elevationM: number) => string;
  formatTideHeight: (heightM: number) => string;
  formatSpeed: (speedKmh: number) => string;
  formatPrecipitation: (depthMm: number) => string;
  formatSnowDepth: (depthCm: number) => string;
  /** A temperature without the letter of its scale. */
  formatDegrees: (temperatureC: number, fractionDigits?: number) => string;
  formatTemperature: (temperatureC: number) => string;
  /** The day of an ISO timestamp in the device's time zone, such as "14 May 2026". */
  formatDate: (timestamp: string) => string;
  /** A YYYY-MM month, such as "May 2026". */
  formatMonth: (month: string) => string;
  /** The time of day in the device's time zone, such as "15:42". */
  formatTime: (timestampMs: number) => string;
}

const NO_BREAK_SPACE = '\u00A0';

/** Kilometers or miles from which a distance loses its decimal. */
const WHOLE_DISTANCE_THRESHOLD = 10;
/** Miles below which a distance is given in feet. */
const FEET_THRESHOLD_MILES = 0.1;
/** Millimeters from which precipitation loses its decimal. */
const WHOLE_PRECIPITATION_THRESHOLD_MM = 10;

function roundToTens(value: number): number {
  return Math.round(value / 10) * 10;
}

/** French writes the first day of a month as an ordinal, which Intl does not. */
export function addDayOrdinal(dateText: string, locale: Locale): string {
  return locale === 'fr' ? dateText.replace(/(^| )1(?= |$)/, '$&er') : dateText;
}

export function createFormatters(locale: Locale, units: UnitSystem): Formatters {
  const languageTag = LANGUAGE_TAGS[locale];
  const isMetric = units === 'metric';
  // Constructing an Intl formatter is slow on Hermes, and lists format a number per row.
  const numberFormats: Intl.NumberFormat[] = [];
  let dateFormat: Intl.DateTimeFormat | undefined;
  let timeFormat: Intl.DateTimeFormat | undefined;
  let monthFormat: Intl.DateTimeFormat | undefined;

  function formatNumber(value: number, fractionDigits: number = 0): string {
    const numberFormat = (numberFormats[fractionDigits] ??= new Intl.NumberFormat(languageTag, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }));
    // Intl prints "-0" for a small negative value.
    const roundsToZero = Number(value.toFixed(fractionDigits)) === 0;
    return numberFormat.format(roundsToZero ? 0 : value);
  }

  function formatQuantity(value: number, unit: string, fractionDigits: number = 0): string {
    return `${formatNumber(value, fractionDigits)}${NO_BREAK_SPACE}${unit}`;
  }

  function formatLongDistance(distance: number, unit: string): string {
    const rounded = roundToTenth(distance);
    const hasDecimal = rounded < WHOLE_DISTANCE_THRESHOLD && !Number.isInteger(rounded);
    return formatQuantity(distance, unit, hasDecimal ? 1 : 0);
  }

  function formatDistance(distanceKm: number): string {
    const distanceM = distanceKm * 1000;
    if (isMetric) {
      const roundedM = roundToTens(distanceM);
      return roundedM < 1000 ? formatQuantity(roundedM, 'm') : formatLongDistance(distanceKm, 'km');
    }
    const distanceMiles = convertKmToMiles(distanceKm);
    return distanceMiles < FEET_THRESHOLD_MILES
      ? formatQuantity(roundToTens(convertMetersToFeet(distanceM)), 'ft')
      : formatLongDistance(distanceMiles, 'mi');
  }

  function formatTrackDistance(distanceKm: number): string {
    return isMetric
      ? formatQuantity(distanceKm, 'km', 1)
      : formatQuantity(convertKmToMiles(distanceKm), 'mi', 1);
  }

  function formatDuration(durationMin: number): string {
    const { hours, minutes } = splitDuration(durationMin);
    const [hoursText, minutesText] = [formatQuantity(hours, 'h'), formatQuantity(minutes, 'min')];
    if (hours === 0) return minutesText;
    return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  function formatPercent(valuePct: number): string {
    return locale === 'fr' ? formatQuantity(valuePct, '%') : `${formatNumber(valuePct)}%`;
  }

  function formatElevation(elevationM: number): string {
    return isMetric
      ? formatQuantity(elevationM, 'm')
      : formatQuantity(convertMetersToFeet(elevationM), 'ft');
  }

  function formatTideHeight(heightM: number): string {
    return isMetric
      ? formatQuantity(heightM, 'm', 2)
      : formatQuantity(convertMetersToFeet(heightM), 'ft', 1);
  }

  function formatSpeed(speedKmh: number): string {
    return isMetric
      ? formatQuantity(speedKmh, 'km/h')
      : formatQuantity(convertKmToMiles(speedKmh), 'mph');
  }

  function formatPrecipitation(depthMm: number): string {
    if (!isMetric) return formatQuantity(convertMmToInches(depthMm), 'in', depthMm > 0 ? 2 : 0);
    const hasDecimal = depthMm < WHOLE_PRECIPITATION_THRESHOLD_MM && !Number.isInteger(depthMm);
    return formatQuantity(depthMm, 'mm', hasDecimal ? 1 : 0);
  }

  function formatSnowDepth(depthCm: number): string {
    return isMetric
      ? formatQuantity(depthCm, 'cm')
      : formatQuantity(convertMmToInches(depthCm * 10), 'in');
  }

  function formatDegrees(temperatureC: number, fractionDigits: number = 0): string {
    const degrees = isMetric ? temperatureC : convertCelsiusToFahrenheit(temperatureC);
    return `${formatNumber(degrees, fractionDigits)}°`;
  }

  function formatTemperature(temperatureC: number): string {
    return isMetric
      ? formatQuantity(temperatureC, '°C')
      : formatQuantity(convertCelsiusToFahrenheit(temperatureC), '°F');
  }

  function formatDate(timestamp: string): string {
    dateFormat ??= new Intl.DateTimeFormat(languageTag, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
    return addDayOrdinal(dateFormat.format(new Date(timestamp)), locale);
  }

  function formatMonth(month: string): string {
    monthFormat ??= new Intl.DateTimeFormat(languageTag, { month: 'long', year: 'numeric' });
    return monthFormat.format(new Date(`${month}-15`));
  }

  function formatTime(timestampMs: number): string {
    timeFormat ??= new Intl.DateTimeFormat(languageTag, { hour: '2-digit', minute: '2-digit' });
    return timeFormat.format(timestampMs);
  }

  return {
    formatDate,
    formatTime,
    formatMonth,
    formatNumber,
    formatDistance,
    formatTrackDistance,
    formatDuration,
    formatPercent,
    formatElevation,
    formatTideHeight,
    formatSpeed,
    formatPrecipitation,
    formatSnowDepth,
    formatDegrees,
    formatTemperature,
  };
}
