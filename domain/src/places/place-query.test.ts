import { expect, it } from 'vitest';

import { placeFilterSchema } from './place-query';

it('reads a repeated favorableDate once', () => {
  const filter = placeFilterSchema.parse({ favorableDate: '2027-10-11,2027-10-11' });
  expect(filter.favorableDate).toEqual(['2027-10-11']);
});

it.each(['minDurationMin', 'maxDurationMin'])('rejects a blank %s, and accepts 0', (name) => {
  expect(placeFilterSchema.safeParse({ [name]: '' }).error.issues).toMatchObject([
    { path: [name] },
  ]);
  expect(placeFilterSchema.parse({ [name]: '0' })).toEqual({ [name]: 0 });
  expect(placeFilterSchema.parse({ [name]: 0 })).toEqual({ [name]: 0 });
});
