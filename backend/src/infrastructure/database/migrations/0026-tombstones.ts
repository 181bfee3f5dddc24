import { type Kysely, sql } from 'kysely';

const MIN_SCORE_DIFFERENCE = 0.1;

/** A submitted description was stored under the locale of its author's app. */
async function correctDescriptionLocales(database: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string; text: string; locale: 'fr' | 'en' }>`
    SELECT places.id, coalesce(description_fr, description_en) AS text,
      CASE WHEN description_fr IS NULL THEN 'en' ELSE 'fr' END AS locale
    FROM submissions JOIN places ON places.id = place_id
    WHERE num_nonnulls(description_fr, description_en) = 1
  `.execute(database);
  for (const { id, text, locale } of rows) {
    // Capitalized words are mostly place names, which are French in any text.
    const words = text.split(/\s+/).filter((word) => !/\p{Lu}|^(de|du|des|la|le)$/u.test(word));
    if (words.length < 2) continue;
    const { eld } = await import('eld/extrasmall');
    const { fr = 0, en = 0 } = eld.detect(words.join(' ')).getScores();
    if ((locale === 'fr' ? en - fr : fr - en) < MIN_SCORE_DIFFERENCE) continue;
    await sql`
      UPDATE places SET description_fr = description_en, description_en = description_fr
      WHERE id = ${id}
    `.execute(database);
  }
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`CREATE TABLE tombstones (id uuid PRIMARY KEY)`.execute(database);
  await correctDescriptionLocales(database);
}
