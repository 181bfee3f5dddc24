import { defineMessages } from '../defineMessages';

export const trips = defineMessages({
  en: {
    title: 'Road trip',
    empty: {
      title: 'No road trips yet',
      message: 'Start one with the + button, or choose “Add to a road trip” on any place.',
    },
    missing: {
      title: 'This trip isn’t here',
      message:
        'Road trips stay on the device where they were made. This one may have been changed or deleted.',
      action: 'See my road trips',
    },
    create: { title: 'New road trip', field: 'Name', submit: 'Create' },
    edit: {
      title: 'Rename or delete the trip',
      delete: 'Delete this trip',
      question: 'Delete this trip?',
      message:
        '“{{name}}” and its saved directions will be deleted. Its maps stay in Offline maps.',
    },
    limitReached: 'You can keep up to {{limit}} road trips. Delete one to start another.',
    stopCount_zero: 'No stops yet',
    stopCount_one: '{{count}} stop',
    stopCount_other: '{{count}} stops',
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
    add: {
      title: 'Add stops',
      search: 'Search for a place',
      results: 'Results',
      favorites: 'Your favourites',
      hint: 'Type the name of a place or a town. Your favourites will also show here.',
      noResult: 'No place matches. Try another name.',
      included: 'Added',
      done: 'Done',
      more: 'Show more',
      full: 'A trip holds up to {{limit}} stops. Remove one to add another.',
    },
    place: {
      add: 'Add to a road trip',
      includedIn: 'In {{names}}',
      added: 'Added to “{{name}}”',
      open: 'Open',
      full: 'Full',
    },
    stop: {
      moveUp: 'Move {{name}} earlier',
      moveDown: 'Move {{name}} later',
      moved: '{{name}} is now stop {{number}}',
      remove: 'Remove {{name}}',
      removed: '{{name}} removed',
      directions: 'Directions to the first stop',
    },
    date: {
      add: 'Add a date',
      open: '{{date}}: {{name}}',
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
    leg: {
      loading: 'Finding the route…',
      noRoute: 'No route for this leg',
      no_route: 'Our road map doesn’t reach one of these two stops.',
      route_unconnected: 'No road we know links these two stops.',
      route_too_long: 'These two stops are too far apart.',
      failed: 'Route not loaded',
      gap: '{{distance}} left on foot, as the crow flies.',
      navigate: 'Drive to {{name}}',
      alternatives: 'Other ways to reach {{name}}',
      title: 'Leg {{number}} of {{total}}',
    },
    offline: {
      title: 'Take it with you',
      intro:
        'Save the directions, the weather and the map, to use them with no signal. A long trip gets the map around its stops only.',
      save: 'Save for offline',
      update: 'Update the saved trip',
      saved: 'Directions and weather saved on {{time}}.',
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
    title: 'Road trip',
    empty: {
      title: 'Aucun road trip pour l’instant',
      message:
        'Créez-en un avec le bouton +, ou choisissez «\u00A0Ajouter à un road trip\u00A0» sur un lieu.',
    },
    missing: {
      title: 'Ce road trip est introuvable',
      message:
        'Un road trip reste sur l’appareil où il a été créé. Celui-ci a peut-être été modifié ou supprimé.',
      action: 'Voir mes road trips',
    },
    create: { title: 'Nouveau road trip', field: 'Nom', submit: 'Créer' },
    edit: {
      title: 'Renommer ou supprimer',
      delete: 'Supprimer ce road trip',
      question: 'Supprimer ce road trip\u00A0?',
      message:
        '«\u00A0{{name}}\u00A0» et ses itinéraires enregistrés seront supprimés. Ses cartes restent dans Cartes hors ligne.',
    },
    limitReached:
      'Vous pouvez garder {{limit}} road trips. Supprimez-en un pour en créer un autre.',
    stopCount_zero: 'Aucune étape',
    stopCount_one: '{{count}} étape',
    stopCount_other: '{{count}} étapes',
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
    add: {
      title: 'Ajouter des étapes',
      search: 'Chercher un lieu',
      results: 'Résultats',
      favorites: 'Vos favoris',
      hint: 'Saisissez le nom d’un lieu ou d’une ville. Vos favoris apparaîtront aussi ici.',
      noResult: 'Aucun lieu ne correspond. Essayez un autre nom.',
      included: 'Ajouté',
      done: 'Terminé',
      more: 'Afficher plus',
      full: 'Un road trip compte au plus {{limit}} étapes. Retirez-en une pour en ajouter une autre.',
    },
    place: {
      add: 'Ajouter à un road trip',
      includedIn: 'Dans {{names}}',
      added: 'Ajouté à «\u00A0{{name}}\u00A0»',
      open: 'Ouvrir',
      full: 'Complet',
    },
    stop: {
      moveUp: 'Monter {{name}}',
      moveDown: 'Descendre {{name}}',
      moved: '{{name}} devient l’étape {{number}}',
      remove: 'Retirer {{name}}',
      removed: 'Étape retirée\u00A0: {{name}}',
      directions: 'Rejoindre la première étape',
    },
    date: {
      add: 'Quel jour\u00A0?',
      open: '{{date}} ({{name}})',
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
    leg: {
      loading: 'Calcul de l’itinéraire…',
      noRoute: 'Aucun itinéraire pour ce trajet',
      no_route: 'Notre carte routière n’atteint pas l’une de ces deux étapes.',
      route_unconnected: 'Aucune route connue ne relie ces deux étapes.',
      route_too_long: 'Ces deux étapes sont trop éloignées.',
      failed: 'Itinéraire non chargé',
      gap: 'Encore {{distance}} à pied, à vol d’oiseau.',
      navigate: 'Rouler vers {{name}}',
      alternatives: 'Autres moyens de rejoindre {{name}}',
      title: 'Trajet {{number}} sur {{total}}',
    },
    offline: {
      title: 'À emporter',
      intro:
        'Enregistrez les itinéraires, la météo et la carte pour vous en servir sans réseau. Pour un long voyage, la carte se limite aux abords des étapes.',
      save: 'Enregistrer hors ligne',
      update: 'Mettre à jour la copie',
      saved: 'Itinéraires et météo enregistrés le {{time}}.',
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
