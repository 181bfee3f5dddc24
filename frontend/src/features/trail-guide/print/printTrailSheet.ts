import { trailSheet } from '@/i18n/areas/trailSheet';
import { addLazyMessages } from '@/i18n/i18n';
import { printHtml } from '@/services/print/printHtml';

import { renderTrailSheet } from './renderTrailSheet';
import type { SheetContent } from './sheetContent';

addLazyMessages('trailSheet', trailSheet);

/** The only entry to this directory, which loads on first use. */
export function printTrailSheet(content: SheetContent): Promise<void> {
  return printHtml(renderTrailSheet(content));
}
