import { defineMessages } from '../defineMessages';

export const explore = defineMessages({
  en: {
    greeting: {
      morning: 'Good morning',
      afternoon: 'Good afternoon',
      evening: 'Good evening',
      night: 'Good evening',
    },
    headline: 'Where to next?',
    search: {
      label: 'Search places',
      placeholder: 'Waterfall, castle, town…',
      aroundTown: 'Showing places around {{town}}',
      suggestion: 'Did you mean “{{query}}”?',
      acceptSuggestion: 'Search for this name',
      corrected: 'Showing results for “{{query}}”',
    },
    loading: 'Loading places',
    mildest: '{{month}} is out of season for this search. Here are its mildest places.',
    recentPlaces: 'Recently viewed',
    demoNotice_one: 'Demo data: a sample of {{count, number}} place',
    demoNotice_other: 'Demo data: a sample of {{count, number}} places',
    demoWeather: 'generated weather',
    noGoodWeather: {
      forecast: 'No place in this search has three days of good weather ahead.',
      climatology: 'No place in this search usually has good weather at this time of year.',
      action: 'Sort by weather instead',
    },
    saved: {
      notice: 'Showing places from your offline maps only.',
      emptyTitle: 'No saved place found',
      emptyMessage:
        'Only your offline maps were searched. The rest of France will be available once you’re back online.',
      outsideTitle: 'This area isn’t in your offline maps',
      outsideMessage: 'Its places will load when you’re back online.',
    },
    noMatch: {
      title: 'No places found',
      message: 'Try another spelling, a wider area or fewer filters.',
      action: 'Clear filters',
    },
    emptyCatalogue: {
      title: 'No places yet',
      message: 'The catalogue is still empty. Please come back a little later.',
    },
    nextPageFailed: 'More places couldn’t be loaded.',
    refreshFailed: 'This list couldn’t be refreshed and may be out of date.',
  },
  fr: {
    greeting: { morning: 'Bonjour', afternoon: 'Bonjour', evening: 'Bonsoir', night: 'Bonsoir' },
    headline: 'On part où\u00A0?',
    search: {
      label: 'Rechercher un lieu',
      placeholder: 'Cascade, château, ville…',
      aroundTown: 'Résultats pour {{town}} et ses environs',
      suggestion: 'Vouliez-vous dire «\u00A0{{query}}\u00A0»\u00A0?',
      acceptSuggestion: 'Chercher ce nom',
      corrected: 'Résultats pour «\u00A0{{query}}\u00A0»',
    },
    loading: 'Chargement des lieux',
    mildest:
      'En {{month}}, ce n’est pas la belle saison pour cette recherche. Voici les lieux où il fait le plus doux.',
    recentPlaces: 'Consultés récemment',
    demoNotice_one: 'Données de démo\u00A0: {{count, number}} lieu',
    demoNotice_other: 'Données de démo\u00A0: {{count, number}} lieux',
    demoWeather: 'météo fictive',
    noGoodWeather: {
      forecast: 'Aucun lieu de cette recherche n’annonce trois jours de beau temps.',
      climatology: 'En cette saison, le beau temps est rare dans les lieux de cette recherche.',
      action: 'Trier plutôt par météo',
    },
    saved: {
      notice: 'Seuls les lieux de vos cartes hors ligne sont affichés.',
      emptyTitle: 'Aucun lieu enregistré trouvé',
      emptyMessage:
        'La recherche se limite à vos cartes hors ligne. Le reste de la France sera disponible au retour du réseau.',
      outsideTitle: 'Cette zone n’est pas dans vos cartes hors ligne',
      outsideMessage: 'Ses lieux s’afficheront au retour du réseau.',
    },
    noMatch: {
      title: 'Aucun lieu trouvé',
      message: 'Essayez une autre orthographe, une zone plus large ou moins de filtres.',
      action: 'Effacer les filtres',
    },
    emptyCatalogue: {
      title: 'Pas encore de lieux',
      message: 'Le catalogue est encore vide. Revenez un peu plus tard.',
    },
    nextPageFailed: 'Impossible de charger la suite.',
    refreshFailed: 'Cette liste n’a pas pu être actualisée et n’est peut-être plus à jour.',
  },
});
