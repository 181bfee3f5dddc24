import type { AmenityKind } from '@vadrouille/domain/amenities/amenity';
import type { Locale } from '@vadrouille/domain/i18n/locale';
import type { BathingQuality } from '@vadrouille/domain/places/bathing';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceLabel } from '@vadrouille/domain/places/place-label';

import { deriveMarketSchedule } from '../../../modules/places/market-schedule';
import type { CataloguePlace } from '../../../modules/places/plan-place-changes';
import { appendComplement, formatLocation } from '@vadrouille/domain/i18n/french-grammar';
import type { Phrase } from './select-subject';

/** What surrounds a place, in order of importance. */
export interface Surroundings {
  amenities: { kind: AmenityKind; distanceM: number }[];
  sightNames: string[];
}

const MAX_FACT_COUNT = 3;

const LABEL_PHRASES: Partial<Record<PlaceLabel, Phrase>> = {
  unesco: { fr: "patrimoine mondial de l'Unesco", en: 'UNESCO World Heritage' },
  grand_site: { fr: 'Grand Site de France', en: 'a Grand Site de France' },
  most_beautiful_village: {
    fr: "l'un des Plus Beaux Villages de France",
    en: 'one of the Most Beautiful Villages of France',
  },
  most_beautiful_detour: {
    fr: "l'un des Plus Beaux Détours de France",
    en: 'one of the Plus Beaux Détours de France',
  },
  town_of_character: { fr: 'Petite Cité de Caractère', en: 'a Petite Cité de Caractère' },
  classified_monument: { fr: 'monument historique classé', en: 'a classified historic monument' },
  registered_monument: { fr: 'monument historique inscrit', en: 'a listed historic monument' },
  classified_site: { fr: 'site classé', en: 'a protected site' },
  registered_site: { fr: 'site inscrit', en: 'a listed site' },
  museum_of_france: { fr: 'label Musée de France', en: 'Musée de France label' },
  illustrious_house: { fr: 'label Maison des Illustres', en: 'Maison des Illustres label' },
  remarkable_garden: { fr: 'label Jardin remarquable', en: 'Remarkable Garden label' },
  exceptional_forest: { fr: "label Forêt d'exception", en: "Forêt d'exception label" },
};

const GRADE_PHRASES: Record<BathingQuality['grade'], Phrase> = {
  excellent: { fr: "eau d'excellente qualité", en: 'excellent water' },
  good: { fr: 'eau de bonne qualité', en: 'good water' },
  sufficient: { fr: 'eau de qualité suffisante', en: 'water of sufficient quality' },
  poor: { fr: 'eau de qualité insuffisante', en: 'poor water' },
};

const AMENITY_PHRASES: Record<AmenityKind, Phrase> = {
  parking: { fr: 'parking', en: 'parking' },
  water: { fr: 'eau potable', en: 'drinking water' },
  toilets: { fr: 'toilettes', en: 'toilets' },
  picnic: { fr: 'aire de pique-nique', en: 'picnic area' },
  shelter: { fr: 'abri', en: 'shelter' },
  hut: { fr: 'refuge', en: 'hut' },
  station: { fr: 'gare', en: 'station' },
};

const WEEKDAY_NAMES: Record<Locale, string[]> = {
  fr: [
    'le lundi',
    'le mardi',
    'le mercredi',
    'le jeudi',
    'le vendredi',
    'le samedi',
    'le dimanche',
  ],
  en: ['Mondays', 'Tuesdays', 'Wednesdays', 'Thursdays', 'Fridays', 'Saturdays', 'Sundays'],
};

/** The altitude is worth stating for these categories, from `NOTABLE_MIN_ELEVATION_M` up. */
const RELIEF_CATEGORIES: readonly PlaceCategory[] = [
  'natural_site',
  'lake',
  'waterfall',
  'viewpoint',
  'panorama',
  'village',
];
const NOTABLE_MIN_ELEVATION_M = 300;

const NUMBER_FORMATS = { fr: new Intl.NumberFormat('fr'), en: new Intl.NumberFormat('en-GB') };
const LIST_FORMATS = { fr: new Intl.ListFormat('fr'), en: new Intl.ListFormat('en-GB') };

function formatDistance(distanceM: number, locale: Locale): string {
  const roundedM = Math.max(10, Math.round(distanceM / 10) * 10);
  if (roundedM < 1000) return `${roundedM} m`;
  return `${NUMBER_FORMATS[locale].format(Math.round(distanceM / 100) / 10)} km`;
}

/** The days of a seasonal market would mislead without their months. */
function describeMarketDays(place: CataloguePlace): Phrase | undefined {
  const { marketWeekdays, category } = place;
  if (category !== 'market' || marketWeekdays.length === 0) return undefined;
  if (deriveMarketSchedule(place)) return undefined;
  if (marketWeekdays.length === WEEKDAY_NAMES.fr.length)
    return { fr: 'tous les jours', en: 'every day' };
  const formatDays = (locale: Locale): string =>
    LIST_FORMATS[locale].format(
      marketWeekdays.flatMap((day) => WEEKDAY_NAMES[locale][day - 1] ?? []),
    );
  return { fr: formatDays('fr'), en: `on ${formatDays('en')}` };
}

function describeElevation(place: CataloguePlace): Phrase | undefined {
  const { elevationM, isElevationEstimated, category } = place;
  if (!elevationM || elevationM < NOTABLE_MIN_ELEVATION_M) return undefined;
  if (isElevationEstimated || !RELIEF_CATEGORIES.includes(category)) return undefined;
  const formatElevation = (locale: Locale): string =>
    NUMBER_FORMATS[locale].format(Math.round(elevationM));
  return {
    fr: `à ${formatElevation('fr')} m d'altitude`,
    en: `at an altitude of ${formatElevation('en')} m`,
  };
}

function describeLocation(place: CataloguePlace): Phrase | undefined {
  const { commune, isCommuneApproximate, category, department } = place;
  if (category === 'village')
    return department ? { fr: `(${department})`, en: `(${department})` } : undefined;
  if (!commune) return undefined;
  if (isCommuneApproximate) return { fr: appendComplement('près', commune), en: `near ${commune}` };
  return category === 'trail'
    ? { fr: appendComplement('au départ', commune), en: `starting in ${commune}` }
    : { fr: formatLocation(commune), en: `in ${commune}` };
}

function listFacts(place: CataloguePlace, { amenities }: Surroundings): Phrase[] {
  const { labels, bathingQuality, practicalInfo } = place;
  const grade = bathingQuality && GRADE_PHRASES[bathingQuality.grade];
  const facts = [
    labels.map((label) => LABEL_PHRASES[label]).find(Boolean),
    grade && {
      fr: `${grade.fr} en ${bathingQuality.year}`,
      en: `${grade.en} in ${bathingQuality.year}`,
    },
    practicalInfo.fee === 'free' &&
      place.access === 'open' && { fr: 'accès gratuit', en: 'free entry' },
    ...amenities.map(({ kind, distanceM }) => ({
      fr: `${AMENITY_PHRASES[kind].fr} à ${formatDistance(distanceM, 'fr')}`,
      en: `${AMENITY_PHRASES[kind].en} ${formatDistance(distanceM, 'en')} away`,
    })),
  ];
  return facts.flatMap((fact) => fact || []).slice(0, MAX_FACT_COUNT);
}

export function formatSights(sightNames: readonly string[], locale: Locale): string {
  return `${locale === 'fr' ? 'À voir\u00A0:' : 'Sights:'} ${sightNames.join(', ')}.`;
}

/** Composes a line from imported facts only: "Sandy beach, excellent water in 2024, toilets 80 m away." */
export function composeDescription(
  place: CataloguePlace,
  subject: Phrase,
  surroundings: Surroundings,
): Phrase {
  const facts = listFacts(place, surroundings);
  const { sightNames } = surroundings;
  // A beach's line is long enough without its commune, and a village has the name of its own.
  const needsLocation = facts.length === 0 || !['beach', 'village'].includes(place.category);
  const complement =
    describeMarketDays(place) ??
    describeElevation(place) ??
    (needsLocation ? describeLocation(place) : undefined);

  function composeLine(locale: Locale): string {
    const opening = complement ? `${subject[locale]} ${complement[locale]}` : subject[locale];
    const line = `${[opening, ...facts.map((fact) => fact[locale])].join(', ')}.`;
    return sightNames.length > 0 ? `${line} ${formatSights(sightNames, locale)}` : line;
  }
  return { fr: composeLine('fr'), en: composeLine('en') };
}
