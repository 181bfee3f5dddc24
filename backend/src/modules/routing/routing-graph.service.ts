import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import { replaceRoutingGraph } from './routing.repository';
import type { RoutingGraphTable } from './routing.tables';

export { findRoutingGraph } from './routing.repository';

/** Makes every server use `graph`, or none. */
export function swapRoutingGraph(database: Database, graph?: RoutingGraphTable): Promise<void> {
  return runTransaction(database, (transaction) => replaceRoutingGraph(transaction, graph));
}
