import type { PlaceCategory } from '@vadrouille/domain/places/category';

import type { ColorScheme, TonalColors } from './colors';
import type { IconName } from './icons';

export const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  beach: 'beach-access',
  waterfall: 'water-drop',
  castle: 'castle',
  museum: 'museum',
  trail: 'hiking',
  village: 'holiday-village',
  cave: 'flashlight-on',
  lake: 'waves',
  panorama: 'landscape',
  viewpoint: 'visibility',
  market: 'storefront',
  monument: 'account-balance',
  natural_site: 'forest',
};

export type CategoryColors = Record<PlaceCategory, TonalColors>;

export const CATEGORY_COLORS: Record<ColorScheme, CategoryColors> = {
  light: {
    beach: { foreground: '#85590F', container: '#F8EEDA' },
    waterfall: { foreground: '#14687A', container: '#E0F0F3' },
    castle: { foreground: '#7A4B2A', container: '#F2E9E2' },
    museum: { foreground: '#6B4690', container: '#EFE8F6' },
    trail: { foreground: '#27594A', container: '#E6EFEA' },
    village: { foreground: '#A04423', container: '#FAE9E1' },
    cave: { foreground: '#55525F', container: '#ECEBEF' },
    lake: { foreground: '#1D5C8C', container: '#E4EEF6' },
    panorama: { foreground: '#474F9C', container: '#E9EAF7' },
    viewpoint: { foreground: '#0F6B61', container: '#DFF1EE' },
    market: { foreground: '#A3345A', container: '#FAE7ED' },
    monument: { foreground: '#675C34', container: '#F0EDDF' },
    natural_site: { foreground: '#436A1B', container: '#EAF2DF' },
  },
  dark: {
    beach: { foreground: '#EBC57E', container: '#3B3119' },
    waterfall: { foreground: '#86CFDF', container: '#16373E' },
    castle: { foreground: '#DDB394', container: '#3A2C21' },
    museum: { foreground: '#CBB0E8', container: '#322843' },
    trail: { foreground: '#8CC4AE', container: '#1F3D34' },
    village: { foreground: '#F2AA8D', container: '#43281E' },
    cave: { foreground: '#C4C1CF', container: '#313038' },
    lake: { foreground: '#8DBBDD', container: '#1A3245' },
    panorama: { foreground: '#B2B8F0', container: '#292D4C' },
    viewpoint: { foreground: '#7FD3C6', container: '#153A36' },
    market: { foreground: '#F2A5BE', container: '#44232F' },
    monument: { foreground: '#D3C89C', container: '#363322' },
    natural_site: { foreground: '#B1D486', container: '#29381B' },
  },
};
