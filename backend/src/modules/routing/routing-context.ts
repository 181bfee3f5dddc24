import type { Database } from '../../infrastructure/database/database';
import type { ElevationFiller } from '../elevation/fill-elevation';
import type { RestrictionIndex } from './closures/restriction-index';
import type { CallValhalla } from './engine/valhalla-api';
import type { FindWay } from './ways/way-table';

/** The state shared by the tasks of an engine process. */
export interface RoutingContext {
  callValhalla: CallValhalla;
  restrictions: RestrictionIndex;
  findWay: FindWay;
  database: Database;
  readFiller: () => Promise<ElevationFiller>;
}
