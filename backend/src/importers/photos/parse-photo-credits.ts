import { json } from 'node:stream/consumers';

import type { PhotoCredit } from '@vadrouille/domain/photos/photo';
import { z } from 'zod';

import {
  allowBlank,
  describeIssues,
  identifier,
  parseOrThrow,
  requiredText,
  webUrl,
} from '../files/field-schemas';
import { readText } from '../files/read-text';

const fileSchema = z.object({ file: requiredText });
const entrySchema = fileSchema.extend({
  placeSourceId: identifier,
  author: requiredText,
  license: requiredText,
  sourceUrl: allowBlank(webUrl),
});

export interface CreditedPhoto {
  position: string;
  /** Relative to the directory of credits.json. */
  file: string;
  placeSourceId: string;
  credit: PhotoCredit;
}

export async function parsePhotoCredits(
  path: string,
  onInvalidRow: (position: string, message: string, file?: string) => void,
): Promise<CreditedPhoto[]> {
  const entries = parseOrThrow(z.array(z.unknown()), await json(readText(path)), 'not a list');
  return entries.flatMap((entry, index) => {
    const position = `entry ${index + 1}`;
    const result = entrySchema.safeParse(entry, { reportInput: true });
    if (!result.success) {
      onInvalidRow(position, describeIssues(result.error), fileSchema.safeParse(entry).data?.file);
      return [];
    }
    const { file, placeSourceId, author, license, sourceUrl = null } = result.data;
    return [{ position, file, placeSourceId, credit: { author, license, sourceUrl } }];
  });
}
