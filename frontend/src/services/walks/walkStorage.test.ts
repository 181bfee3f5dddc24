import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';

import { createDraft, draftsStore, editPoints } from './drawingDrafts';
import { listWalks, walksStore } from './walksStore';
import { deleteWalk, saveWalk } from './walkStorage';

// prettier-ignore
const INPUT = { name: 'Crête', origin: 'drawn', track: [[[6, 45], [6.01, 45]]] };

it('stores the index outside AsyncStorage, and reads it after an interrupted move', async () => {
  const walk = await saveWalk(INPUT);
  expect(await AsyncStorage.getAllKeys()).not.toContain('vadrouille.walks');

  const file = new File(Paths.document, 'walks/vadrouille.walks.json');
  await file.move(new File(`${file.uri}.tmp`));
  await walksStore.hydrate();
  expect(listWalks()).toEqual([walk]);
});

it('deletes the unsaved edit of a walk with it, and restores both', async () => {
  const walk = await saveWalk(INPUT);
  for (const walkId of [undefined, walk.id]) {
    editPoints(createDraft(walkId), () => [{ lon: 6, lat: 45 }]);
  }
  const { drafts } = draftsStore.getState();

  const restoreWalk = await deleteWalk(walk);
  expect(draftsStore.getState().drafts).toEqual([drafts[0]]);

  await restoreWalk();
  expect(draftsStore.getState().drafts).toEqual(drafts);
  expect(listWalks()).toEqual([walk]);
});
