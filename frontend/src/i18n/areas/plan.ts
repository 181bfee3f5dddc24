import { defineMessages } from '../defineMessages';

export const plan = defineMessages({
  en: {
    subtitle: 'Saved on this device',
    segmentsLabel: 'What to show',
    segments: { checklists: 'Checklists', favorites: 'Favourites' },
    explore: 'Explore places',
  },
  fr: {
    subtitle: 'Enregistré sur cet appareil',
    segmentsLabel: 'Contenu à afficher',
    segments: { checklists: 'Listes', favorites: 'Favoris' },
    explore: 'Explorer les lieux',
  },
});
