import type { Amenity, AmenityKind } from '@vadrouille/domain/amenities/amenity';
import { appendComplement, formatLocation } from '@vadrouille/domain/i18n/french-grammar';
import type { Locale } from '@vadrouille/domain/i18n/locale';
import type { BathingQuality } from '@vadrouille/domain/places/bathing';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceLabel } from '@vadrouille/domain/places/place-label';

import type { PointIndex } from '../../../geography/point-index';
import { deriveMarketSchedule } from '../market-schedule';
import type { PlaceOverrides } from '../places.tables';
import type { CataloguePlace } from '../plan-place-changes';
import type { DescriptionParts, Phrase } from './description-parts';
import { listMentionedAmenities } from './mentioned-amenities';

/** The fields that a place has both during an import and in the `places` table. */
type DescribedPlace = Required<PlaceOverrides> &
  Pick<CataloguePlace, 'marketWeekdays' | 'practicalInfo'> & {
    labels: readonly string[];
    bathingQuality?: BathingQuality | null;
  };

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
  fr: ['lundi', 'mardi', 'mercredi', 'jeudi', 'vendredi', 'samedi', 'dimanche'],
  en: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
};

/** This many consecutive days are written as a range. */
const DAY_RANGE_MIN_LENGTH = 4;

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
function describeMarketDays(place: DescribedPlace): Phrase | undefined {
  const { marketWeekdays, category } = place;
  if (category !== 'market' || marketWeekdays.length === 0) return undefined;
  if (deriveMarketSchedule(place)) return undefined;
  if (marketWeekdays.length === WEEKDAY_NAMES.fr.length)
    return { fr: 'tous les jours', en: 'every day' };
  const listNames = (locale: Locale): string[] =>
    WEEKDAY_NAMES[locale].filter((_name, index) => marketWeekdays.includes(index + 1));
  const [fr, en] = [listNames('fr'), listNames('en')];
  const isConsecutive = Math.max(...marketWeekdays) - Math.min(...marketWeekdays) + 1 === fr.length;
  if (isConsecutive && fr.length >= DAY_RANGE_MIN_LENGTH)
    return { fr: `du ${fr[0]} au ${fr.at(-1)}`, en: `from ${en[0]} to ${en.at(-1)}` };
  return {
    fr: LIST_FORMATS.fr.format(fr.map((name) => `le ${name}`)),
    en: `on ${LIST_FORMATS.en.format(en.map((name) => `${name}s`))}`,
  };
}

function describeElevation(place: DescribedPlace): Phrase | undefined {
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

function describeLocation(place: DescribedPlace): Phrase | undefined {
  const { commune, isCommuneApproximate, category, department } = place;
  if (category === 'village')
    return department ? { fr: `(${department})`, en: `(${department})` } : undefined;
  if (!commune) return undefined;
  if (isCommuneApproximate) return { fr: appendComplement('près', commune), en: `near ${commune}` };
  return category === 'trail'
    ? { fr: appendComplement('au départ', commune), en: `starting in ${commune}` }
    : { fr: formatLocation(commune), en: `in ${commune}` };
}

function listFacts(place: DescribedPlace, amenityIndex: PointIndex<Amenity>): Phrase[] {
  const { labels, bathingQuality, practicalInfo } = place;
  const grade = bathingQuality && GRADE_PHRASES[bathingQuality.grade];
  const facts = [
    labels.map((label) => LABEL_PHRASES[label as PlaceLabel]).find(Boolean),
    grade && {
      fr: `${grade.fr} en ${bathingQuality.year}`,
      en: `${grade.en} in ${bathingQuality.year}`,
    },
    practicalInfo.fee === 'free' &&
      place.access === 'open' && { fr: 'accès gratuit', en: 'free entry' },
    ...listMentionedAmenities(place, amenityIndex).map(({ kind, distanceM }) => ({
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
  place: DescribedPlace,
  { subject, sightNames }: DescriptionParts,
  amenityIndex: PointIndex<Amenity>,
): Phrase {
  const facts = listFacts(place, amenityIndex);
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
