import { Platform, Share } from 'react-native';

import type { ShareOutcome, ShareRequest } from './shareTypes';

/** Shares the web address of a screen, which opens without the app being installed. */
export async function shareLink({ title, path, apiUrl }: ShareRequest): Promise<ShareOutcome> {
  const url = new URL(path, apiUrl).href;
  // Android ignores `url`, so the link goes in `message`.
  const content =
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` };
  const { action } = await Share.share(content, { subject: title });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
