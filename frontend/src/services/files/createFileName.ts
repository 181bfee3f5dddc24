import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';

/** Keeps only the words of `name`, which may contain a path separator. */
export function createFileName(
  { id, name }: { id: string; name: string },
  extension: string,
): string {
  return `${splitSearchWords(name).join('-') || id}.${extension}`;
}
