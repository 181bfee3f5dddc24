import { defineMessages } from '../defineMessages';

export const alerts = defineMessages({
  en: {
    vigilance: {
      level1: 'No weather warning (green)',
      level2: 'Yellow warning',
      level3: 'Orange warning',
      level4: 'Red warning',
    },
    fire: {
      level1: 'Low fire danger',
      level2: 'Moderate fire danger',
      level3: 'High fire danger',
      level4: 'Very high fire danger',
    },
    avalanche: 'Avalanche danger {{level}}/5',
    tomorrow: '{{level}} tomorrow',
    onDay: '{{level}} on {{weekday}}',
    demo: '{{text}} (demo)',
  },
  fr: {
    vigilance: {
      level1: 'Vigilance verte',
      level2: 'Vigilance jaune',
      level3: 'Vigilance orange',
      level4: 'Vigilance rouge',
    },
    fire: {
      level1: 'Danger de feu faible',
      level2: 'Danger de feu modéré',
      level3: 'Danger de feu élevé',
      level4: 'Danger de feu très élevé',
    },
    avalanche: 'Risque d’avalanche {{level}}/5',
    tomorrow: '{{level}} demain',
    onDay: '{{level}} {{weekday}}',
    demo: '{{text}} (démo)',
  },
});
