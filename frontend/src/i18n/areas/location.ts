import { defineMessages } from '../defineMessages';

export const location = defineMessages({
  en: {
    denied: 'Location is off. Allow it or choose a town to search by distance.',
    deniedShort: 'Location is off',
    settings: 'Settings',
    unavailable: 'We can’t find your position. Check that location is turned on, or choose a town.',
    locating: 'Finding your position…',
    chooseTown: 'Choose a town',
  },
  fr: {
    denied: 'Pour chercher par distance, autorisez la localisation ou choisissez une ville.',
    deniedShort: 'Localisation désactivée',
    settings: 'Réglages',
    unavailable:
      'Position introuvable. Vérifiez que la localisation est activée, ou choisissez une ville.',
    locating: 'Recherche de votre position…',
    chooseTown: 'Choisir une ville',
  },
});
