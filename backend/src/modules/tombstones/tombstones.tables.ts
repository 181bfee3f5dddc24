/** The client-made id of a contribution that its author deleted. It names no user. */
export interface TombstonesTable {
  id: string;
}

export interface TombstoneTables {
  tombstones: TombstonesTable;
}
