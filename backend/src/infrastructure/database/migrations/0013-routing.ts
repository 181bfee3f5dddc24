import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE routing_graph (
      id uuid PRIMARY KEY,
      version integer NOT NULL,
      network_names text[] NOT NULL
    );
    CREATE UNIQUE INDEX routing_graph_single_row_index ON routing_graph ((true));
  `.execute(database);
}
