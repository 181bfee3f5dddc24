import { defineMessages } from '../defineMessages';

export const favorites = defineMessages({
  en: {
    add: 'Add to favourites: {{name}}',
    remove: 'Remove from favourites: {{name}}',
    removed: 'Removed from favourites',
    limitReached: 'You can keep up to {{limit, number}} favourites. Remove one to add another.',
    empty: {
      title: 'No favourites yet',
      message: 'Tap the heart on a place to keep it here, even offline.',
    },
  },
  fr: {
    add: 'Ajouter aux favoris : {{name}}',
    remove: 'Retirer des favoris : {{name}}',
    removed: 'Retiré des favoris',
    limitReached: 'Vous pouvez garder {{limit, number}} favoris au plus. Retirez-en un d’abord.',
    empty: {
      title: 'Pas encore de favori',
      message: 'Touchez le cœur d’un lieu pour le retrouver ici, même hors ligne.',
    },
  },
});
