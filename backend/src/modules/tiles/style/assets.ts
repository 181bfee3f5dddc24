import { createRequire } from 'node:module';
import path from 'node:path';

/** Face names, as FreeType reports them. */
export const FONTS = {
  regular: 'Source Sans 3 Medium',
  italic: 'Source Sans 3 Medium Italic',
  semibold: 'Source Sans 3 SemiBold',
  bold: 'Source Sans 3 Bold',
} as const;

function getPackagePath(packageName: string, ...segments: string[]): string {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), ...segments);
}

export function listFontDirectories(): string[] {
  return ['500Medium', '500Medium_Italic', '600SemiBold', '700Bold'].map((directory) =>
    getPackagePath('@expo-google-fonts/source-sans-3', directory),
  );
}

export function getIconPath(iconName: string): string {
  return getPackagePath('@mapbox/maki', 'icons', `${iconName}.svg`);
}
