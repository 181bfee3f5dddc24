import { defineMessages } from '../defineMessages';

export const map = defineMessages({
  en: {
    credit: '© OpenStreetMap, IGN, refuges.info, GeoNames',
    loadingTiles: 'Loading the map',
    userPosition: 'Your position',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    failure: {
      missingKey: 'This build can’t show a map. Set ANDROID_MAPS_API_KEY and build the app again.',
      download: 'The map couldn’t be loaded. Check your connection.',
      webGl: 'This browser can’t draw the map. Turn on hardware acceleration or try another one.',
    },
    picker: { pin: 'Chosen position', pickCenter: 'Put the pin at the centre of the map' },
    label: 'Map of places',
    placeCount_one: '{{number}} place',
    placeCount_other: '{{number}} places',
    bestInView: 'Best places in view',
    samePosition: { title: 'Places at this spot', showMore: 'Show more' },
    locate: {
      label: 'Show my position',
      denied: 'Allow location to see where you are on the map.',
      unavailable: 'We can’t find your position. Check that location is turned on.',
      outside: 'You are outside the map, which covers France.',
    },
    weather: {
      layer: 'Colour places by weather',
      legend: 'Good days in the next 3',
      seasonal: 'Typical for the season, not a forecast',
      demo: 'Demo weather',
      score_one: '{{count}} good day in the next 3',
      score_other: '{{count}} good days in the next 3',
    },
    status: {
      offline: 'Places will load when you’re back online.',
      failed: 'Places couldn’t be loaded.',
      noneInView: 'No places in this area.',
      noneSavedInView:
        'Nothing to show here from your offline maps. Other places will load when you’re back online.',
      showAll: 'Show all',
      noMatch: 'No places match your filters.',
      clearFilters: 'Clear filters',
    },
    place: {
      label: 'Map around {{name}}',
      open: 'Open the map',
      showPlace: 'Centre on the place',
      showTrail: 'Show the whole trail',
    },
  },
  fr: {
    credit: '© OpenStreetMap, IGN, refuges.info, GeoNames',
    loadingTiles: 'Chargement de la carte',
    userPosition: 'Votre position',
    zoomIn: 'Zoomer',
    zoomOut: 'Dézoomer',
    failure: {
      missingKey:
        'Cette version ne peut pas afficher de carte. Définissez ANDROID_MAPS_API_KEY, puis recompilez l’application.',
      download: 'Impossible de charger la carte. Vérifiez votre connexion.',
      webGl:
        'Ce navigateur ne peut pas afficher la carte. Activez l’accélération matérielle ou essayez-en un autre.',
    },
    picker: { pin: 'Position choisie', pickCenter: 'Placer le repère au centre de la carte' },
    label: 'Carte des lieux',
    placeCount_one: '{{number}} lieu',
    placeCount_other: '{{number}} lieux',
    bestInView: 'Les meilleurs lieux de la zone',
    samePosition: { title: 'Lieux à cet endroit', showMore: 'Voir plus' },
    locate: {
      label: 'Afficher ma position',
      denied: 'Autorisez la localisation pour vous situer sur la carte.',
      unavailable: 'Position introuvable. Vérifiez que la localisation est activée.',
      outside: 'Vous êtes en dehors de la carte, qui couvre la France.',
    },
    weather: {
      layer: 'Colorer les lieux selon la météo',
      legend: 'Beaux jours sur les 3 prochains',
      seasonal: 'Temps de saison, pas une prévision',
      demo: 'Météo de démo',
      score_one: '{{count}} beau jour sur les 3 prochains',
      score_other: '{{count}} beaux jours sur les 3 prochains',
    },
    status: {
      offline: 'Les lieux s’afficheront au retour de la connexion.',
      failed: 'Impossible de charger les lieux.',
      noneInView: 'Aucun lieu dans cette zone.',
      noneSavedInView:
        'Vos cartes hors ligne n’ont rien à afficher ici. Les autres lieux reviendront avec le réseau.',
      showAll: 'Tout afficher',
      noMatch: 'Aucun lieu ne correspond à vos filtres.',
      clearFilters: 'Effacer les filtres',
    },
    place: {
      label: 'Carte des environs\u00A0: {{name}}',
      open: 'Ouvrir la carte',
      showPlace: 'Centrer sur le lieu',
      showTrail: 'Afficher tout le parcours',
    },
  },
});
