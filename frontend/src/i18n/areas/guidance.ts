import { defineMessages } from '../defineMessages';

/** What navigation speaks, its Android notification and its storage errors. */
export const guidance = defineMessages({
  en: {
    notification: 'Navigation in progress. Tap to open.',
    saveFailed:
      'We couldn’t save this route on your device. Navigation won’t resume if you close the app.',
    resumeFailed: 'We couldn’t resume your navigation. Start it again from the place’s page.',
    maneuverAlert: 'In {{distance}}, {{instruction}}',
    wrongWay: 'You are going the wrong way.',
    afterSunset: 'Take care: you are due to finish after sunset.',
    gpsLost: 'GPS signal lost.',
    dangerAhead: 'Caution. {{type}} in {{distance}}.',
    dangerHere: 'Caution. {{type}} close by.',
    trackGap: 'The track has a gap here. It resumes {{distance}} away.',
    destinationGap: 'The route ends here. Your destination is {{distance}} away.',
    route: {
      onRoute: 'You are on the route, with {{distance}} to go.',
      strayed: 'You have left the route.',
      not_joined: 'The route is {{distance}} away.',
      arrival: 'You have arrived at your destination.',
    },
    trail: {
      onRoute: 'You are on the trail, with {{distance}} to go.',
      strayed: 'You have left the trail. It is {{distance}} away.',
      not_joined: 'The trail is {{distance}} away.',
      arrival: 'You have reached the end of the trail.',
    },
    units: {
      meter_one: '{{value}} metre',
      meter_other: '{{value}} metres',
      kilometer_one: '{{value}} kilometre',
      kilometer_other: '{{value}} kilometres',
      foot_one: '{{value}} foot',
      foot_other: '{{value}} feet',
      mile_one: '{{value}} mile',
      mile_other: '{{value}} miles',
    },
  },
  fr: {
    notification: 'Guidage en cours. Touchez pour l’ouvrir.',
    saveFailed:
      'Impossible d’enregistrer cet itinéraire sur votre appareil. Le guidage ne reprendra pas si vous fermez l’application.',
    resumeFailed: 'Impossible de reprendre le guidage. Relancez-le depuis la fiche du lieu.',
    maneuverAlert: 'Dans {{distance}}, {{instruction}}',
    wrongWay: 'Vous allez dans le mauvais sens.',
    afterSunset: 'Attention, l’arrivée est prévue après le coucher du soleil.',
    gpsLost: 'Signal GPS perdu.',
    dangerAhead: 'Attention. {{type}} dans {{distance}}.',
    dangerHere: 'Attention. {{type}} à proximité.',
    trackGap: 'Le tracé s’interrompt ici. Il reprend à {{distance}}.',
    destinationGap: 'L’itinéraire s’arrête ici. Votre destination est à {{distance}}.',
    route: {
      onRoute: 'Vous êtes sur l’itinéraire. Il reste {{distance}}.',
      strayed: 'Vous avez quitté l’itinéraire.',
      not_joined: 'L’itinéraire est à {{distance}}.',
      arrival: 'Vous êtes à destination.',
    },
    trail: {
      onRoute: 'Vous êtes sur le sentier. Il reste {{distance}}.',
      strayed: 'Vous avez quitté le sentier. Il est à {{distance}}.',
      not_joined: 'Le sentier est à {{distance}}.',
      arrival: 'Vous avez terminé la randonnée.',
    },
    units: {
      meter_one: '{{value}} mètre',
      meter_other: '{{value}} mètres',
      kilometer_one: '{{value}} kilomètre',
      kilometer_other: '{{value}} kilomètres',
      foot_one: '{{value}} pied',
      foot_other: '{{value}} pieds',
      mile_one: '{{value}} mile',
      mile_other: '{{value}} miles',
    },
  },
});
