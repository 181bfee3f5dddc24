import type { PlaceLabel } from '@vadrouille/domain/places/place-label';

import { parseName } from '../../../geography/names/parse-name';
import { mapLabels, VILLAGE_LABELS } from '../../catalogue/labels';
import { parseWebsiteUrl } from '../../catalogue/sources';
import { cleanName } from '../../catalogue/text/clean-text';
import { removeContacts } from '../../catalogue/text/remove-contacts';
import type { CsvCells } from '../../files/read-csv';
import type { RowResult } from '../../sources/source-row';
import { parsePlaceFields } from '../place-fields';
import {
  hasSightOrMarketClass,
  isMarketListing,
  isSightListing,
  selectListingCategory,
} from './classify-listing';
import { cleanListingName, findVillageName } from './clean-listing-name';
import { readMarketDays, removeWeekdays } from './read-market-days';

/** The national file lacks `Periodes_regroupees`, which the regional and event files have. */
export const LISTING_COLUMNS = [
  'nomdupoi',
  'categoriesdepoi',
  'latitude',
  'longitude',
  'uriiddupoi',
];

/** Captures the classes of DATAtourisme's own ontology, except the two that every place has. */
const CLASS_URI = /datatourisme[^|#]*#(?!P(?:lace|oint)OfInterest)(\w+)/g;

const WHEELCHAIR_LABEL = /Tourisme (?:&|et) Handicap moteur/i;

function getListingId(cells: CsvCells): string | undefined {
  const localId = cells.uriiddupoi?.trim().split('/').at(-1);
  return localId ? `datatourisme:${localId}` : undefined;
}

/** A contact is "name#phone#email#website". Only the website is read. */
export function findListingWebsite(cells: CsvCells): string | undefined {
  return (cells.contactsdupoi ?? '')
    .split(/[|#]|<->/)
    .filter((part) => /^\s*(?:https?:\/\/|www\.)[^@]+$/i.test(part))
    .map((part) => parseWebsiteUrl(part))
    .find(Boolean);
}

/** Offices give a village's label to everything in it. */
function listLabels(cells: CsvCells, isVillage: boolean): PlaceLabel[] {
  const labels = (cells.classementsdupoi ?? '').split('|').map((label) => label.replace(/#.*/, ''));
  return mapLabels(isVillage ? [...labels, cells.nomdupoi ?? ''] : labels).filter(
    (label) => label === 'unesco' || VILLAGE_LABELS.includes(label) === isVillage,
  );
}

function formatCredit({ createurdeladonnee, datedemiseajour }: CsvCells): string | undefined {
  const creator = cleanName(removeContacts(createurdeladonnee ?? ''));
  const date = /^\d{4}-\d\d-\d\d/.exec(datedemiseajour ?? '')?.[0];
  return [creator, date].filter(Boolean).join(', ') || undefined;
}

/** Converts one row of a DATAtourisme export, and rejects what is neither a sight nor a regular market. */
export function parseListing(cells: CsvCells): RowResult {
  const { nomdupoi: rawName = '', description = '' } = cells;
  const id = getListingId(cells);
  const classes = [...(cells.categoriesdepoi ?? '').matchAll(CLASS_URI)].map(
    ([, name = '']) => name,
  );
  const rejection = { reason: 'not_a_destination', message: id ?? '', sourceId: id } as const;
  if (!hasSightOrMarketClass(classes)) return rejection;
  const commune = cells.codepostaletcommune?.split('#').at(-1) ?? '';
  const name = cleanListingName(removeContacts(rawName), commune);
  const parsedName = parseName(name);
  const marketDays = isMarketListing(classes, parsedName)
    ? readMarketDays(cells.periodesregroupees ?? '', rawName, description)
    : undefined;
  if (!marketDays && !isSightListing(classes, parsedName)) return rejection;

  const villageName = marketDays ? undefined : findVillageName(name, commune);
  const result = parsePlaceFields({
    id,
    lat: cells.latitude,
    lon: cells.longitude,
    commune,
    descriptionFr: description,
    labels: listLabels(cells, villageName !== undefined),
    ...(marketDays
      ? { name: removeWeekdays(name), category: 'market', ...marketDays }
      : {
          name: villageName ?? name,
          category: villageName ? 'village' : selectListingCategory(classes, parsedName),
        }),
  });
  if (!('record' in result)) return result;
  const { record } = result;
  record.url = cells.uriiddupoi?.trim();
  record.credit = formatCredit(cells);
  record.listingClasses = classes.sort();
  record.practicalInfo = {
    ...record.practicalInfo,
    websiteUrl: findListingWebsite(cells),
    wheelchairAccess: WHEELCHAIR_LABEL.test(cells.classementsdupoi ?? '') ? 'yes' : undefined,
  };
  return result;
}
