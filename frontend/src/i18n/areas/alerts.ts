import { defineMessages } from '../defineMessages';

export const alerts = defineMessages({
  en: {
    vigilance: {
      1: 'No weather warning (green)',
      2: 'Yellow warning',
      3: 'Orange warning',
      4: 'Red warning',
    },
    fire: {
      1: 'Low fire danger',
      2: 'Moderate fire danger',
      3: 'High fire danger',
      4: 'Very high fire danger',
    },
    avalanche: 'Avalanche danger {{level}}/5',
    tomorrow: '{{level}} tomorrow',
    onDay: '{{level}} on {{weekday}}',
    demo: '{{text}} (demo)',
  },
  fr: {
    vigilance: {
      1: 'Vigilance verte',
      2: 'Vigilance jaune',
      3: 'Vigilance orange',
      4: 'Vigilance rouge',
    },
    fire: {
      1: 'Danger de feu faible',
      2: 'Danger de feu modéré',
      3: 'Danger de feu élevé',
      4: 'Danger de feu très élevé',
    },
    avalanche: 'Risque d’avalanche {{level}}/5',
    tomorrow: '{{level}} demain',
    onDay: '{{level}} {{weekday}}',
    demo: '{{text}} (démo)',
  },
});
