import type { Checklist, ChecklistItem } from '../checklists/checklist';
import { CHECKLIST_ITEM_MAX_COUNT, CHECKLIST_MAX_COUNT } from '../checklists/limits';

export interface MergeCounts {
  restoredCount: number;
  /** Items that the device already has, and keeps as they are. */
  presentCount: number;
  overLimitCount: number;
}

export interface MergeResult<Item> extends MergeCounts {
  items: Item[];
}

/** Appends the items of `backup` whose id `current` lacks, up to `maxCount` in all. */
export function mergeItems<Item extends { id: string }>(
  current: readonly Item[],
  backup: readonly Item[],
  maxCount: number,
): MergeResult<Item> {
  const ids = new Set(current.map(({ id }) => id));
  const missingItems = backup.filter(({ id }) => !ids.has(id) && ids.add(id));
  const addedItems = missingItems.slice(0, Math.max(0, maxCount - current.length));
  return {
    items: [...current, ...addedItems],
    restoredCount: addedItems.length,
    presentCount: backup.length - missingItems.length,
    overLimitCount: missingItems.length - addedItems.length,
  };
}

function getItemKey(item: ChecklistItem): string {
  return 'text' in item ? `text ${item.text}` : item.templateKey;
}

/** A place has one checklist, so one that the device created separately gains the missing items. */
export function mergeChecklists(
  current: readonly Checklist[],
  backup: readonly Checklist[],
): MergeResult<Checklist> {
  const checklists = [...current];
  const counts = { restoredCount: 0, presentCount: 0, overLimitCount: 0 };
  const otherChecklists = backup.filter(({ id, place, items }) => {
    const index = place ? checklists.findIndex((other) => other.place?.id === place.id) : -1;
    const target = checklists[index];
    if (!target || checklists.some((other) => other.id === id)) return true;
    const keys = new Set(target.items.map(getItemKey));
    const newItems = items.filter((item) => !keys.has(getItemKey(item)));
    const merged = mergeItems(target.items, newItems, CHECKLIST_ITEM_MAX_COUNT);
    checklists[index] = { ...target, items: merged.items };
    if (merged.overLimitCount > 0) counts.overLimitCount += 1;
    else counts[merged.restoredCount > 0 ? 'restoredCount' : 'presentCount'] += 1;
    return false;
  });
  const result = mergeItems(checklists, otherChecklists, CHECKLIST_MAX_COUNT);
  return {
    items: result.items,
    restoredCount: result.restoredCount + counts.restoredCount,
    presentCount: result.presentCount + counts.presentCount,
    overLimitCount: result.overLimitCount + counts.overLimitCount,
  };
}
