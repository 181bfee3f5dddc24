import { defineMessages } from '../defineMessages';

export const places = defineMessages({
  en: {
    distance: '{{distance}}\u00A0away',
    everyDay: 'Every day',
    rating_one: '{{rating}} out of 5 in {{count, number}} review',
    rating_other: '{{rating}} out of 5 in {{count, number}} reviews',
  },
  fr: {
    distance: 'à\u00A0{{distance}}',
    everyDay: 'Tous les jours',
    rating_one: '{{rating}} sur 5 pour {{count, number}} avis',
    rating_other: '{{rating}} sur 5 pour {{count, number}} avis',
  },
});
