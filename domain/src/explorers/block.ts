import { z } from 'zod';

import { idSchema } from '../contributions/contribution';

export const BLOCKS_PER_HOUR = 60;

export const blockTargetSchema = z.object({ userId: idSchema });

export const coverReplacementsSchema = z
  .record(z.string(), z.string().nullable())
  .describe(
    'The `thumbnailUrl` to show in place of each cover by a blocked user, or null for none.',
  );
export type CoverReplacements = z.infer<typeof coverReplacementsSchema>;

export function replaceCoverUrl(replacements: CoverReplacements, url: string): string | null {
  const replacement = replacements[url];
  return replacement === undefined ? url : replacement;
}
