import { type Town, townSchema } from '@vadrouille/domain/towns/town';
import { z } from 'zod';

import { createPersistedStore } from '../storage/createPersistedStore';

const MAX_VIEWED_TOWN_COUNT = 200;

/** The towns whose page was opened, newest first. An offline region does not list its towns. */
const viewedTownsStore = createPersistedStore({
  name: 'viewedTowns',
  version: 1,
  schema: z.object({ towns: z.array(townSchema) }),
  initialState: { towns: [] },
});

export function listViewedTowns(): Town[] {
  return viewedTownsStore.getState().towns;
}

export function recordTownView(town: Town): void {
  viewedTownsStore.update(({ towns }) => ({
    towns: [town, ...towns.filter(({ id }) => id !== town.id)].slice(0, MAX_VIEWED_TOWN_COUNT),
  }));
}
