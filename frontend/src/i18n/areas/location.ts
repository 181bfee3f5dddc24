import { defineMessages } from '../defineMessages';

export const location = defineMessages({
  en: {
    denied: 'Location is off. Allow it or choose a town to search by distance.',
    deniedShort: 'Location is off',
    settings: 'Settings',
    unavailable: 'We can’t find your position. Check that location is turned on, or choose a town.',
    locating: 'Finding your position…',
    chooseTown: 'Choose a town',
    allow: 'Allow',
    lastKnownPosition: 'Your last known position',
    approximate: {
      title: 'Precise location is off',
      guidance:
        'Your phone only shares a rough area. Turn on precise location so we can guide you.',
      recording:
        'Your phone only shares a rough area. Turn on precise location to record your track.',
      emergency:
        'This position may be far from where you are. Turn on precise location so rescuers can find you.',
      pin: 'Your phone only shares a rough area. Turn on precise location, or pick the spot on the map.',
    },
  },
  fr: {
    denied: 'Pour chercher par distance, autorisez la localisation ou choisissez une ville.',
    deniedShort: 'Localisation désactivée',
    settings: 'Réglages',
    unavailable:
      'Position introuvable. Vérifiez que la localisation est activée, ou choisissez une ville.',
    locating: 'Recherche de votre position…',
    chooseTown: 'Choisir une ville',
    allow: 'Autoriser',
    lastKnownPosition: 'Votre dernière position connue',
    approximate: {
      title: 'Position exacte désactivée',
      guidance:
        'Votre téléphone ne donne qu’une zone approximative. Activez la position exacte pour suivre le guidage.',
      recording:
        'Votre téléphone ne donne qu’une zone approximative. Activez la position exacte pour enregistrer votre trace.',
      emergency:
        'Cette position peut être loin de vous. Activez la position exacte pour que les secours vous trouvent.',
      pin: 'Votre téléphone ne donne qu’une zone approximative. Activez la position exacte, ou placez le point sur la carte.',
    },
  },
});
