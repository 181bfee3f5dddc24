import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';
import {
  deleteDemoBulletins,
  listCurrentBulletins,
  refreshPlaceAlerts,
  upsertBulletins,
} from '@vadrouille/backend/modules/bulletins/bulletins.service';
import type { BulletinsTable } from '@vadrouille/backend/modules/bulletins/bulletins.tables';
import { BULLETIN_LEVELS, type Rating } from '@vadrouille/domain/bulletins/bulletin';
import { type Department, listDepartments } from '@vadrouille/domain/places/departments';
import {
  addDays,
  getParisDate,
  getParisDayStart,
  listDates,
} from '@vadrouille/domain/weather/paris-days';

/** The Lozère has few sample places, so that its orange level empties no list. */
const WARNINGS: Record<string, Pick<Rating, 'level' | 'phenomenon'>> = {
  '48': { level: BULLETIN_LEVELS.orange, phenomenon: 'flood' },
  '30': { level: BULLETIN_LEVELS.yellow, phenomenon: 'flood' },
};

function createDemoBulletin(
  { code, name }: Department,
  date: string,
  issuedAt: Date,
): BulletinsTable {
  const [startsAt, endsAt] = [getParisDayStart(date), getParisDayStart(addDays(date, 1))];
  const period = { startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() };
  return {
    kind: 'vigilance',
    zoneCode: code,
    zoneName: name,
    issuedAt,
    startsAt,
    endsAt,
    ratings: [{ ...period, level: BULLETIN_LEVELS.green, ...WARNINGS[code] }],
    isDemo: true,
  };
}

/** Stores a demo vigilance map of today and tomorrow, unless a real one is current. */
export async function seedBulletins(
  dependencies: Pick<ServerDependencies, 'database' | 'clock'>,
): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.getNow();
  await deleteDemoBulletins(database);
  if (!(await listCurrentBulletins(database, now)).some(({ kind }) => kind === 'vigilance')) {
    const bulletins = listDates(getParisDate(now), 2).flatMap((date) =>
      listDepartments().map((department) => createDemoBulletin(department, date, now)),
    );
    await upsertBulletins(database, bulletins);
  }
  await refreshPlaceAlerts(dependencies);
}
