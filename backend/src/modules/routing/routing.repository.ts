import type { Database } from '../../infrastructure/database/database';
import type { RoutingGraphTable } from './routing.tables';

export function findRoutingGraph(database: Database): Promise<RoutingGraphTable | undefined> {
  return database.selectFrom('routingGraph').selectAll().executeTakeFirst();
}

export async function replaceRoutingGraph(
  transaction: Database,
  graph: RoutingGraphTable | undefined,
): Promise<void> {
  await transaction.deleteFrom('routingGraph').execute();
  if (graph) await transaction.insertInto('routingGraph').values(graph).execute();
}
