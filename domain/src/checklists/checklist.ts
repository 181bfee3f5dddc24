import { z } from 'zod';

import { CHECKLIST_ITEM_MAX_COUNT } from './limits';
import { savedPlaceSchema, createSavedPlace, type SavedPlace } from './saved-place';
import { getChecklistTemplate, templateItemKeySchema } from './templates';

const itemStateSchema = z.object({ id: z.string(), done: z.boolean() });

/** A template item stores a key, which is translated when shown, until the user renames it. */
const checklistItemSchema = z.union([
  itemStateSchema.extend({ text: z.string() }),
  itemStateSchema.extend({ templateKey: templateItemKeySchema }),
]);
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

/** The stored form. It has no length limits, so that lowering one cannot invalidate stored data. */
export const checklistSchema = z.object({
  id: z.string(),
  title: z.string(),
  place: savedPlaceSchema.nullable(),
  /** A calendar day in Europe/Paris. */
  date: z.iso.date().nullable().default(null),
  items: z.array(checklistItemSchema),
});
export type Checklist = z.infer<typeof checklistSchema>;

export function createPlaceChecklist(place: SavedPlace, createId: () => string): Checklist {
  return {
    id: createId(),
    title: place.name,
    place: createSavedPlace(place),
    date: null,
    items: getChecklistTemplate(place.category).map((templateKey) => ({
      id: createId(),
      templateKey,
      done: false,
    })),
  };
}

export function createBlankChecklist(id: string, title: string): Checklist {
  return { id, title, place: null, date: null, items: [] };
}

export function renameChecklist(checklist: Checklist, title: string): Checklist {
  return { ...checklist, title };
}

/** Clears `done` on every item. Added, renamed and deleted items stay as the user left them. */
export function resetChecklist(checklist: Checklist): Checklist {
  return { ...checklist, items: checklist.items.map((item) => ({ ...item, done: false })) };
}

export function countDoneItems(checklist: Checklist): number {
  return checklist.items.filter((item) => item.done).length;
}

export function isChecklistFull(checklist: Checklist): boolean {
  return checklist.items.length >= CHECKLIST_ITEM_MAX_COUNT;
}

/** Inserts `item` at `index`, by default last. An `item.id` already present changes nothing. */
export function insertItem(
  checklist: Checklist,
  item: ChecklistItem,
  index: number = checklist.items.length,
): Checklist {
  const { items } = checklist;
  if (items.some(({ id }) => id === item.id)) return checklist;
  return { ...checklist, items: [...items.slice(0, index), item, ...items.slice(index)] };
}

export function deleteItem(checklist: Checklist, itemId: string): Checklist {
  return { ...checklist, items: checklist.items.filter(({ id }) => id !== itemId) };
}

export function toggleItem(checklist: Checklist, itemId: string): Checklist {
  return updateItem(checklist, itemId, (item) => ({ ...item, done: !item.done }));
}

export function renameItem(checklist: Checklist, itemId: string, text: string): Checklist {
  return updateItem(checklist, itemId, ({ id, done }) => ({ id, done, text }));
}

function updateItem(
  checklist: Checklist,
  itemId: string,
  update: (item: ChecklistItem) => ChecklistItem,
): Checklist {
  const items = checklist.items.map((item) => (item.id === itemId ? update(item) : item));
  return { ...checklist, items };
}
