import { setStringAsync } from 'expo-clipboard';

/** Rejects when the platform denies access to the clipboard. */
export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error('Clipboard.setStringAsync returned false');
}
