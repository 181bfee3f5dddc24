import { defineMessages } from '../defineMessages';

export const places = defineMessages({
  en: {
    distance: '{{distance}}\u00A0away',
    access: {
      closed: 'Closed to the public',
      specialists: 'Specialists only',
      exterior_only: 'Exterior only',
    },
    unknownHours: 'Check opening hours',
    everyDay: 'Every day',
    typicalHigh: '{{high}} in {{month}}',
    typicalHighDescription: 'average high',
    // `elidedRange` applies when the first month starts with a vowel.
    period: {
      month: 'in {{first}}',
      pair: 'in {{first}} and {{last}}',
      range: 'from {{first}} to {{last}}',
      elidedRange: 'from {{first}} to {{last}}',
      dates: 'from {{first}} to {{last}}',
      someWeeks: 'some weeks only',
    },
    season: {
      christmas: 'before Christmas',
      monthly: 'once a month',
      summer: 'in summer',
      winter: 'in winter',
      spring: 'in spring',
      autumn: 'in autumn',
      seasonal: 'in high season',
      night: '(may be seasonal)',
    },
    rating_one: '{{rating}} out of 5 in {{count, number}} review',
    rating_other: '{{rating}} out of 5 in {{count, number}} reviews',
  },
  fr: {
    distance: 'à\u00A0{{distance}}',
    access: {
      closed: 'Fermé au public',
      specialists: 'Réservé aux spécialistes',
      exterior_only: 'Extérieur uniquement',
    },
    unknownHours: 'Horaires à vérifier',
    everyDay: 'Tous les jours',
    typicalHigh: '{{high}} en {{month}}',
    typicalHighDescription: 'maximale moyenne',
    period: {
      month: 'en {{first}}',
      pair: 'en {{first}} et {{last}}',
      range: 'de {{first}} à {{last}}',
      elidedRange: 'd’{{first}} à {{last}}',
      dates: 'du {{first}} au {{last}}',
      someWeeks: 'certaines semaines',
    },
    season: {
      christmas: 'avant Noël',
      monthly: 'une fois par mois',
      summer: 'en été',
      winter: 'en hiver',
      spring: 'au printemps',
      autumn: 'en automne',
      seasonal: 'en haute saison',
      night: '(peut-être saisonnier)',
    },
    rating_one: '{{rating}} sur 5 pour {{count, number}} avis',
    rating_other: '{{rating}} sur 5 pour {{count, number}} avis',
  },
});
