/** The graph that is served. The table has at most one row. */
export interface RoutingGraphTable {
  /** The name of the graph's directory. */
  id: string;
  /** The `GRAPH_VERSION` of the release that built it. */
  version: number;
  /** The files of the networks directory that it was built from. */
  networkNames: string[];
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    routingGraph: RoutingGraphTable;
  }
}
