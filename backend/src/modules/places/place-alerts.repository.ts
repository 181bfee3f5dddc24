import type { PlaceAlert } from '@vadrouille/domain/bulletins/bulletin';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

export interface AlertsUpdate {
  id: string;
  alerts: PlaceAlert[];
}

function buildBatch(updates: readonly AlertsUpdate[]): RawBuilder<unknown> {
  const rows = updates.map(({ id, alerts }) => ({ id, alerts: alerts.length > 0 ? alerts : null }));
  return sql`json_to_recordset(${JSON.stringify(rows)}) AS batch (id uuid, alerts jsonb)`;
}

export async function listChangedAlertIds(
  database: Database,
  updates: readonly AlertsUpdate[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM ${buildBatch(updates)} JOIN places USING (id)
    WHERE places.alerts IS DISTINCT FROM batch.alerts`.execute(database);
  return rows.map(({ id }) => id);
}

export async function updateAlerts(
  database: Database,
  updates: readonly AlertsUpdate[],
): Promise<void> {
  await sql`
    UPDATE places SET alerts = batch.alerts FROM ${buildBatch(updates)} WHERE places.id = batch.id
  `.execute(database);
}
