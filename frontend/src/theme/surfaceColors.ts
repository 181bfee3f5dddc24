import type { TrailSurface } from '@vadrouille/domain/trails/trail-attributes';

import type { ColorScheme } from './colors';

export const SURFACE_COLORS: Record<ColorScheme, Record<TrailSurface, string>> = {
  light: {
    paved: '#474F5C',
    gravel: '#C9A15F',
    dirt: '#8A5A22',
    rock: '#7F97AB',
    mixed: '#6B9A80',
  },
  dark: { paved: '#C4C9D4', gravel: '#E3C58E', dirt: '#B9834A', rock: '#6E8AA1', mixed: '#6FA88C' },
};
