import type { Database } from '../../infrastructure/database/database';
import { type AlertsUpdate, listChangedAlertIds, updateAlerts } from './place-alerts.repository';
import { writePlaceBatch } from './place-batches.service';

/** Writes, in one transaction, the places of `updates` whose alerts differ. */
export async function savePlaceAlerts(
  database: Database,
  updates: readonly AlertsUpdate[],
): Promise<void> {
  const changedIds = await listChangedAlertIds(database, updates);
  if (changedIds.length === 0) return;
  const changes = updates.filter(({ id }) => changedIds.includes(id));
  await writePlaceBatch(database, changedIds, (transaction) => updateAlerts(transaction, changes));
}
