import { create } from 'zustand';

import type { PickedFile } from '../files/pickedFile';

export const OPEN_TRACK_PATH = '/open-track';

/** Opens the file when called, which can throw. */
export type FileSource = () => PickedFile;

/** The file that the screen of `OPEN_TRACK_PATH` reads next. A link can name none. */
export const usePendingTrackFile = create<{ source?: FileSource }>(() => ({}));
