import { copyText } from './copyText';
import type { ShareOutcome, ShareRequest } from './shareTypes';

export async function shareLink({ title, path }: ShareRequest): Promise<ShareOutcome> {
  const url = new URL(path, window.location.origin).href;
  if (typeof navigator.share !== 'function') {
    await copyText(url);
    return 'copied';
  }
  try {
    await navigator.share({ title, url });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
    throw error;
  }
}
