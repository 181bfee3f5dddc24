import { shareInBrowser } from './shareInBrowser';
import type { ShareOutcome, ShareRequest } from './shareTypes';

export function shareLink({ title, path }: ShareRequest): Promise<ShareOutcome> {
  const url = new URL(path, window.location.origin).href;
  return shareInBrowser({ title, url }, url);
}
