import { PLACE_NAME_MAX_LENGTH } from '../places/limits';

/** Characters. A checklist is first titled with its place's name, which must fit. */
export const CHECKLIST_TITLE_MAX_LENGTH = PLACE_NAME_MAX_LENGTH;

/** Characters in the text of one item. */
export const CHECKLIST_ITEM_MAX_LENGTH = 80;

/** Items in one checklist. */
export const CHECKLIST_ITEM_MAX_COUNT = 100;

/** Checklists on one device. Bounds their storage entry, which Android limits to about 2 MB. */
export const CHECKLIST_MAX_COUNT = 100;
