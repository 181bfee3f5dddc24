// A browser has no keychain. The server's content security policy keeps other scripts off the origin.

export async function readCredential(key: string): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function writeCredential(key: string, text: string | null): Promise<void> {
  if (text === null) localStorage.removeItem(key);
  else localStorage.setItem(key, text);
}
