import type { BathingQuality, BathingSeason } from '@vadrouille/domain/places/bathing';

/** The latest published facts of each monitored bathing site. */
export interface BathingSitesTable {
  /** The id of the site's source record. */
  sourceId: string;
  /** Has no `grade` when the site was not classified in that year. */
  quality: (Partial<BathingQuality> & Pick<BathingQuality, 'year'>) | null;
  season: BathingSeason | null;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    bathingSites: BathingSitesTable;
  }
}
