import { type IllustrationPalette, scenePalettes } from '@/theme/illustrationPalettes';

import { createSampler } from './scene';

const PALETTES: readonly IllustrationPalette[] = Object.values(scenePalettes);
/** The number of preceding cards whose palettes a card avoids. */
const NEIGHBOR_COUNT = 3;

export function selectPalette(seed: string): IllustrationPalette {
  return createSampler(`${seed} palette`).sampleItem(PALETTES);
}

/** Gives each place of a list its own palette, unless a card just above already has it. */
export function selectListPalettes(places: readonly { id: string }[]): IllustrationPalette[] {
  const palettes: IllustrationPalette[] = [];
  for (const { id } of places) {
    const usedPalettes = palettes.slice(-NEIGHBOR_COUNT);
    const freePalettes = PALETTES.filter((palette) => !usedPalettes.includes(palette));
    const ownPalette = selectPalette(id);
    palettes.push(
      freePalettes.includes(ownPalette) ? ownPalette : createSampler(id).sampleItem(freePalettes),
    );
  }
  return palettes;
}
