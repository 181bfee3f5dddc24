import { describe, expect, it } from 'vitest';

import { PLACE_CATEGORIES, type PlaceCategory } from '../places/category';
import {
  checklistSchema,
  countDoneItems,
  createBlankChecklist,
  createPlaceChecklist,
  deleteItem,
  insertItem,
  isChecklistFull,
  renameItem,
  resetChecklist,
  toggleItem,
} from './checklist';
import { CHECKLIST_ITEM_MAX_COUNT } from './limits';
import { getChecklistTemplate } from './templates';

const beach = {
  id: 'b1',
  name: 'Plage de Conleau',
  category: 'beach',
  lat: 47.63,
  lon: -2.78,
  commune: 'Vannes',
  department: 'Morbihan',
  thumbnailUrl: null,
} as const;

/** The checklist has id "0" and its items have ids "1" to "4". */
function createBeachChecklist() {
  let nextId = 0;
  return createPlaceChecklist(beach, () => String(nextId++));
}

describe('getChecklistTemplate', () => {
  const heritageKeys = ['booked_ticket', 'audio_guide', 'identity_document'];
  const expectedKeys: Partial<Record<PlaceCategory, string[]>> = {
    beach: ['sunscreen', 'towel', 'water', 'hat'],
    trail: ['poles', 'warm_layer', 'food', 'water', 'first_aid'],
    castle: heritageKeys,
    museum: heritageKeys,
    monument: heritageKeys,
  };

  it.each(PLACE_CATEGORIES)('returns the items for category %s', (category) => {
    expect(getChecklistTemplate(category)).toEqual(
      expectedKeys[category] ?? ['water', 'phone_charger'],
    );
  });
});

describe('checklist', () => {
  it('starts with the name of the place and its template, none done', () => {
    const checklist = createBeachChecklist();
    expect(checklist.title).toBe('Plage de Conleau');
    expect(checklist.items).toHaveLength(4);
    expect(checklist.items[0]).toEqual({ id: '1', templateKey: 'sunscreen', done: false });
    expect(countDoneItems(checklist)).toBe(0);
  });

  it("does not store the user's distance to the place", () => {
    const summary = { ...beach, distanceKm: 1.2 };
    expect(createPlaceChecklist(summary, () => 'id').place).toEqual(beach);
  });

  it('toggles only the given item', () => {
    const checklist = toggleItem(createBeachChecklist(), '2');
    expect(checklist.items.map(({ done }) => done)).toEqual([false, true, false, false]);
    expect(toggleItem(checklist, '2')).toEqual(createBeachChecklist());
  });

  it('replaces the template key of a renamed item and keeps its state', () => {
    const checklist = renameItem(toggleItem(createBeachChecklist(), '4'), '4', 'Cap');
    expect(checklist.items[3]).toEqual({ id: '4', text: 'Cap', done: true });
  });

  it("keeps the user's edits on reset", () => {
    const edited = renameItem(deleteItem(createBeachChecklist(), '1'), '4', 'Cap');
    expect(resetChecklist(toggleItem(toggleItem(edited, '2'), '4'))).toEqual(edited);
  });

  it('restores a deleted item at its index, once', () => {
    const checklist = createBeachChecklist();
    const item = checklist.items[1]!;
    const restored = insertItem(deleteItem(checklist, item.id), item, 1);
    expect(restored).toEqual(checklist);
    expect(insertItem(restored, item, 1)).toEqual(checklist);
  });

  it('is full at CHECKLIST_ITEM_MAX_COUNT items', () => {
    let checklist = createBlankChecklist('c1', 'Camping');
    for (let index = 0; index < CHECKLIST_ITEM_MAX_COUNT; index++) {
      expect(isChecklistFull(checklist)).toBe(false);
      checklist = insertItem(checklist, { id: String(index), text: 'Peg', done: false });
    }
    expect(isChecklistFull(checklist)).toBe(true);
  });

  it('is unchanged by a JSON round trip with both kinds of item', () => {
    const checklist = renameItem(createBeachChecklist(), '1', '<b>"Crème"</b> 🧴');
    expect(checklistSchema.parse(JSON.parse(JSON.stringify(checklist)))).toEqual(checklist);
  });
});
