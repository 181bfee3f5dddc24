import type { SourceRecord } from './source-record';

/** In order of trust for names and categories. `other` is any file with its own id prefix. */
const SOURCES = [
  'wikidata',
  'other',
  'osm',
  'museofile',
  'merimee',
  'geonames',
  'datatourisme',
  'baignade',
] as const;

export type Source = (typeof SOURCES)[number];

const PAGE_URL_PREFIXES: Partial<Record<Source, string>> = {
  wikidata: 'https://www.wikidata.org/wiki/',
  osm: 'https://www.openstreetmap.org/',
  museofile: 'https://pop.culture.gouv.fr/notice/museo/',
  merimee: 'https://pop.culture.gouv.fr/notice/merimee/',
};

export function getSource({ id }: Pick<SourceRecord, 'id'>): Source {
  const prefix = id.slice(0, Math.max(0, id.indexOf(':')));
  return SOURCES.find((source) => source === prefix) ?? 'other';
}

/** Returns the id without its source prefix. */
export function getLocalId({ id }: Pick<SourceRecord, 'id'>): string {
  return id.slice(id.indexOf(':') + 1);
}

/** Returns 0 for the most trusted source. */
export function getSourceRank(source: Source): number {
  return SOURCES.indexOf(source);
}

/** Tests for a source that lists every feature, whether or not anyone would visit it. */
export function isInventory(source: Source): boolean {
  return source === 'osm' || source === 'merimee';
}

/** Wikidata's first items were mostly created from articles that existed in several languages. */
const EARLY_WIKIDATA_MAX_ID = 2_000_000;

/** The only notability signal of an OSM feature: it has no sitelinks or page views. */
export function hasEarlyWikidataId({ wikidata }: SourceRecord): boolean {
  return wikidata !== undefined && Number(wikidata.slice(1)) <= EARLY_WIKIDATA_MAX_ID;
}

export function filterHttpUrl(url: string | undefined): string | undefined {
  return url && /^https?:\/\//i.test(url) && URL.canParse(url) ? url : undefined;
}

const BARE_HOST = /^[\p{L}\d-]+(?:\.[\p{L}\d-]+)*\.\p{L}{2,}(?:\/|$)/u;

/** Takes the first of a list, and completes "www.example.org". Drops any other scheme than HTTP(S). */
export function parseWebsiteUrl(value = ''): string | undefined {
  const [address = ''] = value.trim().split(/\s|;(?=\s|https?:|www\.|$)/);
  const text = filterHttpUrl(BARE_HOST.test(address) ? `http://${address}` : address);
  if (!text) return undefined;
  const { href, hostname, username, password } = new URL(text);
  return username || password || hostname.endsWith('.wikipedia.org') ? undefined : href;
}

/** Returns the publisher's page for the record. */
export function buildSourceUrl(record: SourceRecord): string | null {
  const prefix = PAGE_URL_PREFIXES[getSource(record)];
  if (record.url) return record.url;
  if (prefix) return prefix + encodeURI(getLocalId(record));
  return record.osm ? `${PAGE_URL_PREFIXES.osm}${record.osm}` : null;
}
