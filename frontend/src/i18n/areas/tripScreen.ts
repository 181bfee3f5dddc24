import { defineMessages } from '../defineMessages';

export const tripScreen = defineMessages({
  en: {
    edit: {
      title: 'Rename or delete the trip',
      delete: 'Delete this trip',
      deleted: '“{{name}}” deleted',
    },
    views: {
      label: 'Part of the trip',
      stops: 'Stops',
      checklist: 'Checklist',
      offline: 'Offline',
    },
    map: { label: 'Map of {{name}}', stop: 'Stop {{number}}: {{name}}' },
    totals: {
      distance: 'Distance',
      duration: 'Driving',
      incomplete_one: 'Totals leave out {{count}} leg with no route.',
      incomplete_other: 'Totals leave out {{count}} legs with no route.',
    },
    noStops: {
      title: 'Where to first?',
      message: 'Search for a place, or pick from your favourites.',
    },
    date: {
      add: 'Add a date',
      open: '{{date}}: {{name}}',
      removed: 'Date removed: {{name}}',
      outOfOrder: 'This date is before that of an earlier stop.',
    },
    weather: {
      forecast: '{{condition}}, {{low}} to {{high}}, wind {{wind}}',
      typical: 'Usually {{low}} to {{high}}',
      demo: 'Demo weather, not a real forecast',
      past: 'This day has passed.',
    },
    order: {
      action: 'Find the quickest order',
      changed: 'Stops reordered, keeping the first',
      unchanged: 'We found no quicker order',
      noRoute: 'No road we know links these stops, so their order is unchanged.',
    },
    offline: {
      title: 'Take it with you',
      intro:
        'Save the directions, the weather and the map, to use them with no signal. A long trip gets the map around its stops only.',
      save: 'Save for offline',
      update: 'Update the saved trip',
      saved: {
        all: 'Directions and weather saved on {{time}}.',
        routes: 'Directions saved on {{time}}.',
        weather: 'Weather saved on {{time}}.',
        stops: 'Stops saved on {{time}}.',
      },
      missingRoutes_one: '{{count}} leg has no route, so you won’t be guided on it.',
      missingRoutes_other: '{{count}} legs have no route, so you won’t be guided on them.',
      outdated: 'The trip has changed since it was saved. Update it before you leave.',
      failed: 'The trip couldn’t be saved on this device. Free some space and try again.',
      unreadable: 'The saved copy can’t be read. Save the trip again.',
      wholeMap: 'The saved map covers every stop and every route.',
      stopsMap:
        'The saved map covers every stop, but not all the roads between them. Guidance still works there, without a detailed map.',
      missingMap: 'No saved map for: {{names}}.',
    },
    gpx: {
      hint: 'The stops and roads, for a GPS unit or another app.',
      incomplete: 'The export needs the route of each leg to be loaded.',
    },
    checklistHint: 'Gathered from every stop. To add an item, add it to that place’s checklist.',
  },
  fr: {
    edit: {
      title: 'Renommer ou supprimer',
      delete: 'Supprimer ce road trip',
      deleted: 'Road trip «\u00A0{{name}}\u00A0» supprimé',
    },
    views: {
      label: 'Partie du road trip',
      stops: 'Étapes',
      checklist: 'Liste',
      offline: 'Hors ligne',
    },
    map: { label: 'Carte de {{name}}', stop: 'Étape {{number}}\u00A0: {{name}}' },
    totals: {
      distance: 'Distance',
      duration: 'Conduite',
      incomplete_one: 'Les totaux excluent {{count}} trajet sans itinéraire.',
      incomplete_other: 'Les totaux excluent {{count}} trajets sans itinéraire.',
    },
    noStops: {
      title: 'Par où commencer\u00A0?',
      message: 'Cherchez un lieu, ou piochez dans vos favoris.',
    },
    date: {
      add: 'Quel jour\u00A0?',
      open: '{{date}} ({{name}})',
      removed: 'Date retirée\u00A0: {{name}}',
      outOfOrder: 'Cette date est antérieure à celle d’une étape précédente.',
    },
    weather: {
      forecast: '{{condition}}, de {{low}} à {{high}}, vent {{wind}}',
      typical: 'En général de {{low}} à {{high}}',
      demo: 'Météo de démonstration, pas une vraie prévision',
      past: 'Ce jour est passé.',
    },
    order: {
      action: 'Trouver l’ordre le plus rapide',
      changed: 'Étapes réordonnées, sauf la première',
      unchanged: 'Nous n’avons pas trouvé d’ordre plus rapide',
      noRoute: 'Aucune route connue ne relie ces étapes\u00A0: leur ordre ne change pas.',
    },
    offline: {
      title: 'À emporter',
      intro:
        'Enregistrez les itinéraires, la météo et la carte pour vous en servir sans réseau. Pour un long voyage, la carte se limite aux abords des étapes.',
      save: 'Enregistrer hors ligne',
      update: 'Mettre à jour la copie',
      saved: {
        all: 'Itinéraires et météo enregistrés le {{time}}.',
        routes: 'Itinéraires enregistrés le {{time}}.',
        weather: 'Météo enregistrée le {{time}}.',
        stops: 'Étapes enregistrées le {{time}}.',
      },
      missingRoutes_one: '{{count}} trajet n’a pas d’itinéraire, donc pas de guidage.',
      missingRoutes_other: '{{count}} trajets n’ont pas d’itinéraire, donc pas de guidage.',
      outdated:
        'Le road trip a changé depuis son enregistrement. Mettez la copie à jour avant de partir.',
      failed:
        'Le road trip n’a pas pu être enregistré sur cet appareil. Libérez de l’espace et réessayez.',
      unreadable: 'La copie enregistrée est illisible. Enregistrez à nouveau le road trip.',
      wholeMap: 'La carte enregistrée couvre toutes les étapes et tous les itinéraires.',
      stopsMap:
        'La carte enregistrée couvre toutes les étapes, mais pas toutes les routes entre elles. Le guidage y fonctionne, sans carte détaillée.',
      missingMap: 'Pas de carte enregistrée pour\u00A0: {{names}}.',
    },
    gpx: {
      hint: 'Les étapes et les routes, pour un GPS ou une autre application.',
      incomplete: 'L’export attend que l’itinéraire de chaque trajet soit chargé.',
    },
    checklistHint:
      'Réunie à partir de chaque étape. Pour ajouter un élément, ajoutez-le à la liste du lieu concerné.',
  },
});
