import { defineMessages } from '../defineMessages';

export const plan = defineMessages({
  en: {
    removedItems: '{{count}} items removed',
    subtitle: 'Saved on this device',
    segmentsLabel: 'What to show',
    segments: {
      checklists: 'Checklists',
      favorites: 'Favourites',
      trips: 'Road trips',
      walks: 'My walks',
    },
    explore: 'Explore places',
  },
  fr: {
    removedItems: '{{count}} éléments retirés',
    subtitle: 'Enregistré sur cet appareil',
    segmentsLabel: 'Contenu à afficher',
    segments: {
      checklists: 'Listes',
      favorites: 'Favoris',
      trips: 'Road trips',
      walks: 'Mes balades',
    },
    explore: 'Explorer les lieux',
  },
});
