/** A contribution that its author deleted. */
export interface TombstonesTable {
  /** A hash of the author's id and the contribution's, so that it names no user. */
  id: string;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    tombstones: TombstonesTable;
  }
}
