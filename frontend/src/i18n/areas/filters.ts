import { defineMessages } from '../defineMessages';

export const filters = defineMessages({
  en: {
    title: 'Filters',
    titleWithCount_one: 'Filters, {{count, number}} active',
    titleWithCount_other: 'Filters, {{count, number}} active',
    reset: 'Reset',
    showPlaces: 'Show places',
    remove: 'Remove filter: {{label}}',
    nearMe: 'Near me',
    needsOrigin: 'Needs your location or a town',
    categories: { title: 'Categories', all: 'All' },
    origin: { title: 'Search around', user: 'My location' },
    radius: { title: 'Distance', any: 'Any', within: 'Within {{distance}}' },
    town: {
      label: 'Town or village',
      hint: 'Type where you’re staying or heading, and see what’s around it.',
      empty:
        'No town in France matches that name. Check the spelling, or try a larger town nearby.',
    },
    sort: {
      title: 'Sort by',
      current: 'Sort by: {{label}}',
      relevance: { label: 'Relevance', description: 'Best matches first' },
      popularity: { label: 'Popularity', description: 'Best-known places first' },
      distance: { label: 'Distance', description: 'Nearest to you first' },
      weather: { label: 'Weather', description: 'Best weather over the next 3 days first' },
      seasonalWeather: {
        label: 'Typical weather',
        description: 'Usually good at this time of year first',
      },
      distanceFromTown: 'Nearest to {{town}} first',
    },
    day: {
      title: 'Pick a day',
      hint: 'Places with good weather that day. Seasonal averages fill in where there’s no forecast.',
      weekend: 'This weekend',
      noMatch:
        'The weather doesn’t look good then for any place in this search. Try another day or a wider area.',
      noMarket:
        'No market in this search is known to be held then, or the weather doesn’t look good. Try another day.',
      noSavedMatch:
        'No saved place matches. Offline maps only hold the weather for 7 days from their download.',
      clear: 'Show any day',
    },
    month: {
      title: 'Pick a month',
      hint: 'Places where that month is usually pleasant, or one of the best.',
      chip: 'Good in {{month}}',
    },
    lesserKnown: {
      label: 'Lesser-known places',
      hint: 'Off the beaten track, yet listed, well rated, well documented or shared by the community.',
    },
    children: {
      label: 'With children',
      hint: 'Easy hikes up to {{distance}}, beaches, museums, villages, markets, and lowland lakes and castles.',
    },
    hikes: {
      difficulty: 'Hike difficulty',
      duration: 'Hike duration',
      durations: { short: 'Up to 2 h', half_day: '2 to 4 h', day: '4 to 8 h', long: '8 h or more' },
      loop: 'Loop hikes',
    },
    regionsTitle: 'Regions',
    regions: {
      pyrenees: 'Pyrenees',
      alps: 'Alps',
      brittany: 'Brittany',
      provence: 'Provence',
      dordogne: 'Dordogne',
      corsica: 'Corsica',
      normandy: 'Normandy',
      loire_valley: 'Loire Valley',
      alsace: 'Alsace',
      auvergne: 'Auvergne',
      jura: 'Jura',
      riviera: 'Riviera',
    },
  },
  fr: {
    title: 'Filtres',
    titleWithCount_one: 'Filtres, {{count, number}} actif',
    titleWithCount_other: 'Filtres, {{count, number}} actifs',
    reset: 'Effacer',
    showPlaces: 'Voir les lieux',
    remove: 'Retirer le filtre\u00A0: {{label}}',
    nearMe: 'Autour de moi',
    needsOrigin: 'Nécessite votre position ou une ville',
    categories: { title: 'Catégories', all: 'Tout' },
    origin: { title: 'Chercher autour de', user: 'Ma position' },
    radius: { title: 'Distance', any: 'Sans limite', within: 'À moins de {{distance}}' },
    town: {
      label: 'Ville ou village',
      hint: 'Indiquez votre étape ou votre destination pour en découvrir les environs.',
      empty:
        'Aucune commune de ce nom en France. Vérifiez l’orthographe ou essayez une ville voisine.',
    },
    sort: {
      title: 'Trier par',
      current: 'Trier par\u00A0: {{label}}',
      relevance: { label: 'Pertinence', description: 'Les meilleurs résultats d’abord' },
      popularity: { label: 'Popularité', description: 'Les lieux les plus connus d’abord' },
      distance: { label: 'Distance', description: 'Les plus proches de vous d’abord' },
      weather: { label: 'Météo', description: 'Le plus beau temps sur 3\u00A0jours d’abord' },
      seasonalWeather: {
        label: 'Temps de saison',
        description: 'Les lieux agréables en cette saison d’abord',
      },
      distanceFromTown: 'Les plus proches d’abord, depuis {{town}}',
    },
    day: {
      title: 'Choisir un jour',
      hint: 'Les lieux où il fait beau ce jour-là. Faute de prévision, les moyennes de saison s’appliquent.',
      weekend: 'Ce week-end',
      noMatch:
        'Le temps ne semble favorable dans aucun lieu de cette recherche. Essayez un autre jour ou une zone plus large.',
      noMarket:
        'Aucun marché de cette recherche n’est annoncé à cette date, ou le temps ne s’y prête pas. Essayez un autre jour.',
      noSavedMatch:
        'Aucun lieu enregistré ne correspond. Une carte hors ligne ne contient que 7 jours de météo à compter de son téléchargement.',
      clear: 'Peu importe le jour',
    },
    month: {
      title: 'Choisir un mois',
      hint: 'Les lieux où ce mois est en général agréable, ou parmi les meilleurs.',
      chip: 'À voir en {{month}}',
    },
    lesserKnown: {
      label: 'Lieux méconnus',
      hint: 'Hors des sentiers battus, mais classés, bien notés, bien documentés ou proposés par la communauté.',
    },
    children: {
      label: 'Avec des enfants',
      hint: 'Randonnées faciles jusqu’à {{distance}}, plages, musées, villages, marchés, lacs et châteaux de basse altitude.',
    },
    hikes: {
      difficulty: 'Niveau de la randonnée',
      duration: 'Durée de la randonnée',
      durations: { short: 'Jusqu’à 2 h', half_day: '2 à 4 h', day: '4 à 8 h', long: '8 h et plus' },
      loop: 'Randonnées en boucle',
    },
    regionsTitle: 'Régions',
    regions: {
      pyrenees: 'Pyrénées',
      alps: 'Alpes',
      brittany: 'Bretagne',
      provence: 'Provence',
      dordogne: 'Dordogne',
      corsica: 'Corse',
      normandy: 'Normandie',
      loire_valley: 'Val de Loire',
      alsace: 'Alsace',
      auvergne: 'Auvergne',
      jura: 'Jura',
      riviera: 'Côte d’Azur',
    },
  },
});
