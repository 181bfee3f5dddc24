import { defineMessages } from '../defineMessages';

export const ads = defineMessages({
  en: {
    label: 'Ad',
    checklists: {
      title: 'Leave nothing behind',
      message: 'Add a place to your plan and get a ready-made checklist.',
    },
    favorites: {
      title: 'Keep your finds close',
      message: 'Tap the heart on a place to keep it in your favourites.',
    },
    preferences: {
      title: 'Vadrouille, your way',
      message: 'Kilometres or miles, light or dark: choose in your profile.',
    },
  },
  fr: {
    label: 'Publicité',
    checklists: {
      title: 'N’oubliez plus rien',
      message: 'Préparez votre sortie avec une liste toute faite pour chaque lieu.',
    },
    favorites: {
      title: 'Gardez vos trouvailles',
      message: 'Touchez le cœur d’un lieu pour le retrouver dans vos favoris.',
    },
    preferences: {
      title: 'Vadrouille à votre façon',
      message: 'Kilomètres ou miles, clair ou sombre\u00A0: choisissez dans votre profil.',
    },
  },
});
