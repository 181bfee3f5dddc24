export type EntryError = 'required' | 'tooLong';

/** Reduces a typed or pasted title or item to one trimmed line. */
export function normalizeEntryText(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** `text` is the result of `normalizeEntryText`. */
export function findEntryError(text: string, maxLength: number): EntryError | undefined {
  if (text === '') return 'required';
  return text.length > maxLength ? 'tooLong' : undefined;
}
