import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // Until an import recomputes a trail, its shape follows from `isLoop`.
  await sql`
    ALTER TABLE places ADD COLUMN trail_stage jsonb;
    CREATE INDEX places_route_key_index ON places ((trail_stage ->> 'routeKey'))
      WHERE trail_stage IS NOT NULL;
    ALTER TABLE trails ADD COLUMN rules_version integer NOT NULL DEFAULT 0;

    UPDATE places SET trail = trail || jsonb_build_object(
      'shape', CASE WHEN trail -> 'isLoop' = 'true' THEN 'loop' ELSE 'one_way' END,
      'isDistanceMinimum', trail -> 'isApproximate',
      'isDurationPublished', (trail ->> 'figureSource' = 'publisher') IS TRUE
    ) WHERE trail IS NOT NULL;
  `.execute(database);
}
