import { defineMessages } from '../defineMessages';

export const emergency = defineMessages({
  en: {
    title: 'Emergency',
    description: 'Your exact position, and a call to 112',
    call: 'Call 112',
    callFailed: 'This device can’t make the call. Dial 112 on a phone.',
    advice:
      '112 is free and uses any operator’s network. Say where you are, what happened and how many people are hurt. If you can’t speak or hear, text 114.',
    latitude: 'Latitude',
    longitude: 'Longitude',
    altitude: 'GPS altitude',
    north: 'N',
    south: 'S',
    east: 'E',
    west: 'W',
    measuredAt: 'Position at {{time}}',
    accuracy: 'accurate to {{distance}}',
    locating: 'Finding your position… You can call without waiting.',
    denied: 'Allow location to see your coordinates. You can call without it.',
    unavailable:
      'No position yet. Check that location is on: we are still trying. You can call without it.',
    share: {
      action: 'Share my position',
      heading: 'Here is my position:',
      copied: 'Position copied. Paste it into a message.',
      failed: 'Your position couldn’t be shared. Read out or copy the figures above.',
    },
  },
  fr: {
    title: 'Urgence',
    description: 'Votre position exacte et l’appel au 112',
    call: 'Appeler le 112',
    callFailed: 'Cet appareil ne peut pas appeler. Composez le 112 sur un téléphone.',
    advice:
      'Le 112 est gratuit et passe par le réseau de tout opérateur. Indiquez où vous êtes, ce qui s’est passé et le nombre de blessés. Si vous ne pouvez pas parler ou entendre, envoyez un SMS au 114.',
    latitude: 'Latitude',
    longitude: 'Longitude',
    altitude: 'Altitude GPS',
    north: 'N',
    south: 'S',
    east: 'E',
    west: 'O',
    measuredAt: 'Position à {{time}}',
    accuracy: 'à {{distance}} près',
    locating: 'Recherche de votre position… Vous pouvez appeler sans attendre.',
    denied: 'Autorisez la localisation pour voir vos coordonnées. Vous pouvez appeler sans elle.',
    unavailable:
      'Pas encore de position. Vérifiez que la localisation est activée\u00A0: la recherche continue. Vous pouvez appeler sans attendre.',
    share: {
      action: 'Partager ma position',
      heading: 'Voici ma position\u00A0:',
      copied: 'Position copiée. Collez-la dans un message.',
      failed: 'Impossible de partager votre position. Dictez ou recopiez les chiffres ci-dessus.',
    },
  },
});
