import { defineMessages } from '../defineMessages';

export const trailSheet = defineMessages({
  en: {
    start: 'Start: {{position}}',
    emergency: 'In an emergency, call 112.',
    omittedSteps: 'The turn-by-turn directions don’t fit on one page: see them in the app.',
    omittedWaypoints_one: '{{count, number}} more point along the way is in the app.',
    omittedWaypoints_other: '{{count, number}} more points along the way are in the app.',
    mapCredit: 'Map © OpenStreetMap contributors, IGN, refuges.info, GeoNames',
  },
  fr: {
    start: 'Départ\u00A0: {{position}}',
    emergency: 'En cas d’urgence, appelez le 112.',
    omittedSteps: 'Le pas à pas ne tient pas sur une page\u00A0: retrouvez-le dans l’appli.',
    omittedWaypoints_one: '{{count, number}} autre point en chemin figure dans l’appli.',
    omittedWaypoints_other: '{{count, number}} autres points en chemin figurent dans l’appli.',
    mapCredit: 'Carte © les contributeurs d’OpenStreetMap, IGN, refuges.info, GeoNames',
  },
});
