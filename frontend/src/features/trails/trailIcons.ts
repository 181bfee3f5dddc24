import type { TrailShape } from '@vadrouille/domain/trails/trail-attributes';
import type { TrailHighlight } from '@vadrouille/domain/trails/trail-highlights';

import { CATEGORY_ICONS } from '@/theme/categories';
import type { IconName } from '@/theme/icons';

export const SHAPE_ICONS: Record<TrailShape, IconName> = {
  loop: 'loop',
  out_and_back: 'sync-alt',
  one_way: 'trending-flat',
};

export const HIGHLIGHT_ICONS: Record<TrailHighlight, IconName> = {
  lake: CATEGORY_ICONS.lake,
  waterfall: CATEGORY_ICONS.waterfall,
  summit: 'terrain',
  castle: CATEGORY_ICONS.castle,
  sea: 'sailing',
};
