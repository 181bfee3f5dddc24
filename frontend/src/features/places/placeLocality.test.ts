import { i18n } from '@/i18n/i18n';

import { formatPlaceLocality } from './placeLocality';

it.each([
  ['en', 'Annecy', false, 'Annecy'],
  ['en', 'Annecy', true, 'Near Annecy'],
  ['fr', 'Annecy', true, 'Près d’Annecy'],
  ['fr', 'Le Grand-Bornand', true, 'Près du Grand-Bornand'],
])(
  'in %s, formats %s (approximate: %s) as "%s"',
  async (language, commune, isCommuneApproximate, expected) => {
    await i18n.changeLanguage(language);
    const place = { name: 'Cascade', commune, isCommuneApproximate, department: 'Haute-Savoie' };
    expect(formatPlaceLocality(place)).toBe(`${expected}\u00A0· Haute-Savoie`);
  },
);
