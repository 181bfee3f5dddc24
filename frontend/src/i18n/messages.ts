import { common } from './areas/common';

/** Every area of the app. Each key is an i18next namespace. */
export const messages = {
  common,
};
