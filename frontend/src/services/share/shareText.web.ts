import { shareInBrowser } from './shareInBrowser';
import type { ShareOutcome } from './shareTypes';

export function shareText(text: string): Promise<ShareOutcome> {
  return shareInBrowser({ text }, text);
}
