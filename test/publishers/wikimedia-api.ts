import {
  LABELS_BY_ID,
  WIKIDATA_CLASSES,
} from '@vadrouille/backend/downloaders/wikimedia/wikidata-classes';
import { mapLabels } from '@vadrouille/backend/importers/catalogue/labels';

const ENTITY_PREFIX = 'http://www.wikidata.org/entity/';
const FILE_PREFIX = 'http://commons.wikimedia.org/wiki/Special:FilePath/';
/** Wikipedia gives page views for only some titles of a request, and continues with the others. */
const PAGEVIEW_TITLE_COUNT = 5;

function formatSparqlResults(rows) {
  const bindings = rows.map((row) =>
    Object.fromEntries(
      Object.entries(row)
        .filter(([, value]) => value !== undefined)
        .map(([variable, value]) => [variable, { value: String(value) }]),
    ),
  );
  return { results: { bindings } };
}

function listDetailRows(item, labelLanguages) {
  const labels = mapLabels(item.labels ?? []);
  const labelIds = Object.keys(LABELS_BY_ID).filter((id) => labels.includes(LABELS_BY_ID[id]));
  return (labelIds.length > 0 ? labelIds : [undefined]).map((labelId) => ({
    item: ENTITY_PREFIX + item.wikidata,
    itemLabel: (labelLanguages.includes(item.labelLanguage ?? 'fr') && item.name) || item.wikidata,
    point: `Point(${item.lon} ${item.lat})`,
    sitelinks: item.sitelinkCount,
    image: item.commonsFile && FILE_PREFIX + encodeURIComponent(item.commonsFile),
    elevation: item.elevationM,
    designation: labelId && ENTITY_PREFIX + labelId,
    descriptionFr: item.descriptionFr,
    descriptionEn: item.descriptionEn,
    articleFr: item.fr?.url,
    articleEn: item.en?.url,
  }));
}

/** Distinguishes the two kinds of query and reads their ids. It does not evaluate SPARQL. */
export function createSparqlApi(items) {
  const itemsById = new Map(items.map((item) => [item.wikidata, item]));
  return (parameters) => {
    const query = parameters.get('query');
    const ids = /VALUES \?item {(.*)}/.exec(query)?.[1].match(/Q\d+/g);
    if (ids) {
      const languages = /wikibase:language "(.*)"/.exec(query)[1].split(',');
      return formatSparqlResults(ids.flatMap((id) => listDetailRows(itemsById.get(id), languages)));
    }

    const classId = /P279\* wd:(Q\d+)/.exec(query)?.[1];
    const category = WIKIDATA_CLASSES.find(([id]) => id === classId)?.[1] ?? 'village';
    const [firstClassId] = WIKIDATA_CLASSES.find((entry) => entry[1] === category) ?? [];
    // The first class of a category has all its items, and each other class repeats one.
    const members = items
      .filter((item) => item.category === category)
      .slice(0, classId === firstClassId ? undefined : 1);
    return formatSparqlResults(members.map((item) => ({ item: ENTITY_PREFIX + item.wikidata })));
  };
}

export function createWikipediaApi(articles) {
  const getTitle = ({ url }) => decodeURIComponent(url.split('/wiki/')[1]).replaceAll('_', ' ');
  const articlesByTitle = new Map(articles.map((article) => [getTitle(article), article]));
  return (parameters) => {
    const titles = parameters.get('titles').split('|');
    const startIndex = Math.max(0, titles.indexOf(parameters.get('pvipcontinue')));
    const hasPageviews = parameters.get('prop').includes('pageviews');
    const endIndex = hasPageviews ? startIndex + PAGEVIEW_TITLE_COUNT : 0;
    const pages = titles.map((title, index) => {
      const { extract, pageviewCount = null } = articlesByTitle.get(title);
      const pageviews = { '2026-06-01': pageviewCount, '2026-06-02': null };
      return {
        title,
        ...(startIndex === 0 && { extract }),
        ...(index >= startIndex && index < endIndex && { pageviews }),
      };
    });
    const nextTitle = hasPageviews && titles[endIndex];
    return {
      ...(nextTitle && { continue: { pvipcontinue: nextTitle, continue: '||extracts' } }),
      query: { pages },
    };
  };
}

export function createCommonsApi(photos, origin) {
  return (parameters) => {
    const pages = parameters
      .get('titles')
      .split('|')
      .map((title) => {
        const index = photos.findIndex(({ commonsFile }) => title === `File:${commonsFile}`);
        if (index < 0) return { title, missing: true };
        const imageInfo = {
          mime: 'image/jpeg',
          thumburl: `${origin}/thumb/${index}.jpg`,
          descriptionurl: `${origin}/wiki/${encodeURIComponent(title)}`,
          extmetadata: {
            Artist: { value: `<a href="/wiki/User:A">${photos[index].author}</a>` },
            LicenseShortName: { value: photos[index].license },
            ...photos[index].extmetadata,
          },
        };
        return { title, imageinfo: [imageInfo] };
      });
    return { query: { pages } };
  };
}
