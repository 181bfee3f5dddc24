import { BULLETIN_LEVELS, type BulletinReport } from '@vadrouille/domain/bulletins/bulletin';
import { listAlerts } from '@vadrouille/domain/bulletins/day-bulletins';
import { group } from 'd3-array';

import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { splitBatches } from '../../infrastructure/split-batches';
import { savePlaceAlerts } from '../places/place-alerts.service';
import { BATCH_PLACE_COUNT } from '../places/place-batches.service';
import {
  type BulletinSite,
  copyDepartmentZones,
  hasMassifs,
  listAlertCandidateIds,
  listCurrentBulletins,
  listSites,
  listZoneCrossings,
  type SitePoint,
} from './bulletins.repository';
import {
  createBulletinReport,
  listSitePoints,
  listSiteZones,
  type SiteZone,
} from './site-bulletins';

export {
  deleteDemoBulletins,
  listCurrentBulletins,
  listIssueTimes,
  upsertBulletins,
  upsertMassifs,
} from './bulletins.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

async function locateSites<Site extends BulletinSite>(
  database: Database,
  sites: readonly Site[],
): Promise<{ site: Site; points: SitePoint[]; zones: SiteZone[] }[]> {
  const pointsBySite = sites.map(listSitePoints);
  const crossings = await listZoneCrossings(database, pointsBySite.flat());
  const crossingsBySite = group(crossings, ({ siteIndex }) => siteIndex);
  const areMassifsKnown = await hasMassifs(database);
  return sites.map((site, index) => {
    const points = pointsBySite[index]!;
    const zones = listSiteZones(site, points, crossingsBySite.get(index) ?? [], areMassifsKnown);
    return { site, points, zones };
  });
}

/** It does not test whether the place is published. */
export async function getBulletinReport(
  dependencies: Dependencies,
  placeId: string,
): Promise<BulletinReport> {
  const [site] = await listSites(dependencies.database, [placeId]);
  return site ? getSiteBulletinReport(dependencies, site) : { bulletins: [], coverage: [] };
}

export async function getSiteBulletinReport(
  { database, clock }: Dependencies,
  site: BulletinSite,
): Promise<BulletinReport> {
  const { zones, points } = (await locateSites(database, [site]))[0]!;
  const zoneCodes = zones.flatMap(({ code }) => code ?? []);
  const rows = await listCurrentBulletins(database, clock.getNow(), zoneCodes);
  return createBulletinReport(rows, zones, points);
}

/** Marks the places under an orange or red bulletin, and unmarks the others. */
export async function refreshPlaceAlerts({ database, clock }: Dependencies): Promise<void> {
  await copyDepartmentZones(database);
  const now = clock.getNow();
  const rows = (await listCurrentBulletins(database, now))
    .map((row) => ({
      ...row,
      ratings: row.ratings.filter(({ level }) => level >= BULLETIN_LEVELS.orange),
    }))
    .filter(({ ratings }) => ratings.length > 0);
  const listCodes = (isMassif: boolean): string[] =>
    rows.filter(({ kind }) => (kind === 'avalanche') === isMassif).map(({ zoneCode }) => zoneCode);
  const placeIds = await listAlertCandidateIds(database, listCodes(false), listCodes(true));
  for (const batchIds of splitBatches(placeIds, BATCH_PLACE_COUNT)) {
    const sites = await locateSites(database, await listSites(database, batchIds));
    const updates = sites.map(({ site, zones, points }) => ({
      id: site.id,
      alerts: listAlerts(createBulletinReport(rows, zones, points).bulletins, now.getTime()),
    }));
    await savePlaceAlerts(database, updates);
  }
}
