import { roundPosition } from '@vadrouille/domain/geo/round-position';

import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { DeviceRegistration } from '../../infrastructure/push-gateway';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import {
  type DangerAlert,
  listAlertedDangerIds,
  sendNearbyAlerts,
  updateDangerAlerts,
} from '../notifications/danger-alerts.service';
import { withdrawNotifications } from '../notifications/inbox.service';
import { getSettings } from '../notifications/settings.service';
import {
  type DangerRow,
  findDanger,
  listActiveDangerIds,
  listNearbyDangers,
} from './dangers.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'pushGateway'>;

function createAlert(row: DangerRow): DangerAlert {
  const { lon, lat, isOnRoute } = row;
  return {
    kind: 'danger',
    subjectId: row.id,
    dangerType: row.type,
    placeId: row.placeId,
    placeName: isOnRoute ? (row.routeCommune ?? '') : row.place.name,
    routePosition: isOnRoute ? { lon, lat } : null,
    expiresAt: row.expiresAt?.toISOString() ?? null,
  };
}

/** Alerts the users near an active danger, other than its author. It is idempotent. */
export async function alertNearbyUsers(
  dependencies: Omit<Dependencies, 'database'>,
  transaction: Database,
  dangerId: string,
): Promise<void> {
  const row = await findDanger(transaction, dangerId);
  if (row) await sendNearbyAlerts(dependencies, transaction, row, createAlert(row));
}

/** Copies a danger's changes into the alerts already sent. */
export async function refreshAlerts(transaction: Database, dangerId: string): Promise<void> {
  const row = await findDanger(transaction, dangerId);
  if (row) await updateDangerAlerts(transaction, createAlert(row));
}

/** Registers a device's position, and alerts its user to each nearby danger that is new to them. */
export async function updateAlertPosition(
  { database, clock, pushGateway }: Dependencies,
  userId: string,
  device: DeviceRegistration,
): Promise<void> {
  await pushGateway.register(device);
  if (!(await getSettings(database, userId)).danger) return;
  const position = roundPosition(device.position);
  const rows = await listNearbyDangers(database, position, clock.getNow());
  if (rows.length === 0) return;
  const alertedIds = new Set(await listAlertedDangerIds(database, userId));
  for (const row of rows) {
    if (row.userId === userId || alertedIds.has(row.id)) continue;
    await pushGateway.send([userId], createAlert(row));
  }
}

/** Withdraws the alerts of dangers that have expired, or were hidden or deleted with their place. */
export async function withdrawEndedAlerts(database: Database, now: Date): Promise<void> {
  const alertedIds = await listAlertedDangerIds(database);
  const activeIds = new Set(await listActiveDangerIds(database, alertedIds, now));
  for (const id of alertedIds.filter((alertedId) => !activeIds.has(alertedId))) {
    await runTransaction(database, (transaction) =>
      withdrawNotifications(transaction, 'danger', id),
    );
  }
}
