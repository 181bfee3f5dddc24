import { defineMessages } from '../defineMessages';

export const profile = defineMessages({
  en: {
    title: 'Profile',
    visitor: {
      name: 'Visitor',
      description: 'Your plans and settings stay on this device.',
      checklists_one: 'Checklist',
      checklists_other: 'Checklists',
      favorites_one: 'Favourite',
      favorites_other: 'Favourites',
    },
    preferences: 'Preferences',
    language: { title: 'Language', system: 'Device language', fr: 'Français', en: 'English' },
    units: { title: 'Units', metric: 'Metric', imperial: 'Imperial' },
    appearance: {
      title: 'Appearance',
      system: 'System',
      light: 'Light',
      dark: 'Dark',
    },
    about: 'About',
    version: 'Version',
    credits: {
      title: 'Data credits',
      placeCount_one: '{{count, number}} place',
      placeCount_other: '{{count, number}} places',
      introduction:
        'Vadrouille is built on open data. Each place names its source, and each photo its author and licence.',
      demo: 'This is demo data: a small sample of places, not the full catalogue.',
      sources: 'Sources',
      design: 'Fonts and icons',
      fontCredit: 'The Cormorant Project Authors, SIL Open Font License 1.1',
      iconCredit: 'Google, Apache License 2.0',
    },
  },
  fr: {
    title: 'Profil',
    visitor: {
      name: 'Visiteur',
      description: 'Vos listes et réglages restent sur cet appareil.',
      checklists_one: 'Liste',
      checklists_other: 'Listes',
      favorites_one: 'Favori',
      favorites_other: 'Favoris',
    },
    preferences: 'Préférences',
    language: { title: 'Langue', system: 'Langue de l’appareil', fr: 'Français', en: 'English' },
    units: { title: 'Unités', metric: 'Métriques', imperial: 'Impériales' },
    appearance: {
      title: 'Apparence',
      system: 'Système',
      light: 'Claire',
      dark: 'Sombre',
    },
    about: 'À propos',
    version: 'Version',
    credits: {
      title: 'Sources et crédits',
      placeCount_one: '{{count, number}} lieu',
      placeCount_other: '{{count, number}} lieux',
      introduction:
        'Vadrouille s’appuie sur des données ouvertes. Chaque lieu indique sa source, et chaque photo son auteur et sa licence.',
      demo: 'Ce sont des données de démonstration\u00A0: un échantillon, et non le catalogue complet.',
      sources: 'Sources',
      design: 'Polices et icônes',
      fontCredit: 'The Cormorant Project Authors, licence SIL Open Font 1.1',
      iconCredit: 'Google, licence Apache 2.0',
    },
  },
});
