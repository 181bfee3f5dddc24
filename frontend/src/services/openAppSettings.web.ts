import { setSiteSettingsHelpVisible } from './siteSettingsHelp';

/** A page cannot open the browser's settings, so a dialog explains where they are. */
export async function openAppSettings(): Promise<void> {
  setSiteSettingsHelpVisible(true);
}
