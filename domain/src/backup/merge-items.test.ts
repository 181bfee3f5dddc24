import { describe, expect, it } from 'vitest';

import { mergeChecklists, mergeItems } from './merge-items';

describe('merging', () => {
  it('keeps the device’s items, and counts those over the limit', () => {
    const backup = ['a', 'b', 'b', 'c'].map((id) => ({ id, name: 'backup' }));
    expect(mergeItems([{ id: 'a', name: 'device' }], backup, 2)).toEqual({
      items: [
        { id: 'a', name: 'device' },
        { id: 'b', name: 'backup' },
      ],
      restoredCount: 1,
      presentCount: 2,
      overLimitCount: 1,
    });
  });

  it('joins two checklists of one place, once', () => {
    const place = { id: 'lake' };
    const water = { id: '1', templateKey: 'water', done: true };
    const map = { id: '3', text: 'Map', done: false };
    const backup = [{ id: 'old', place, items: [{ ...water, id: '2', done: false }, map] }];
    const { items } = mergeChecklists([{ id: 'new', place, items: [water] }], backup);
    expect(items).toEqual([{ id: 'new', place, items: [water, map] }]);
    expect(mergeChecklists(items, backup)).toMatchObject({ items, restoredCount: 0 });
  });
});
