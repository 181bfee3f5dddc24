import { Directory, Paths } from 'expo-file-system';

/** Resolved at each use: iOS moves the app's documents when the app is updated. */
export function getRegionsRoot(): Directory {
  return new Directory(Paths.document, 'regions');
}

export function getContentDirectory(directory: string): Directory {
  return new Directory(getRegionsRoot(), directory, 'content');
}

/** Converts a `file://` URI for a native library that does not decode percent escapes. */
export function convertToPlainPath({ uri }: { uri: string }): string {
  return decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ''));
}
