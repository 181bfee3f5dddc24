import { defineMessages } from '../defineMessages';

export const legal = defineMessages({
  en: {
    operator: {
      title: 'Who runs Vadrouille',
      name: 'Publisher',
      email: 'Email',
      postalAddress: 'Postal address',
      hostingProvider: 'Hosting provider',
      noMailApp: 'No mail app could be opened. Write to {{email}}.',
    },
    contact: { title: 'Contact' },
    terms: { title: 'Terms of use' },
    privacy: { title: 'Privacy' },
  },
  fr: {
    operator: {
      title: 'Qui édite Vadrouille',
      name: 'Éditeur',
      email: 'E-mail',
      postalAddress: 'Adresse postale',
      hostingProvider: 'Hébergeur',
      noMailApp: 'Aucune messagerie n’a pu être ouverte. Écrivez à {{email}}.',
    },
    contact: { title: 'Contact' },
    terms: { title: 'Conditions d’utilisation' },
    privacy: { title: 'Confidentialité' },
  },
});
