import { copyText } from './copyText';
import type { ShareOutcome } from './shareTypes';

/** Copies `clipboardText` in a browser without the Web Share API. */
export async function shareInBrowser(
  data: ShareData,
  clipboardText: string,
): Promise<ShareOutcome> {
  if (typeof navigator.share !== 'function') {
    await copyText(clipboardText);
    return 'copied';
  }
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
    throw error;
  }
}
