import { defineMessages } from '../defineMessages';

export const photos = defineMessages({
  en: {
    title: 'Photos',
    seeAll: 'See all',
    open: 'View full screen',
    position: 'Photo {{position}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    empty: {
      title: 'No photos yet',
      message: 'This place has no photo so far.',
      action: 'Back to the place',
    },
  },
  fr: {
    title: 'Photos',
    seeAll: 'Tout voir',
    open: 'Voir en plein écran',
    position: 'Photo {{position}} sur {{total}}',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    empty: {
      title: 'Pas encore de photo',
      message: 'Ce lieu n’a aucune photo pour le moment.',
      action: 'Revenir au lieu',
    },
  },
});
