import { defineMessages } from '../defineMessages';

export const votes = defineMessages({
  en: {
    helpful: 'Helpful',
    helpfulTotal: 'Helpful · {{total, number}}',
    helpfulReceived_one: '{{count, number}} explorer found this helpful',
    helpfulReceived_other: '{{count, number}} explorers found this helpful',
    flag: 'Not appropriate',
    flagged: 'Thank you. Content flagged by several explorers goes to the moderators.',
    upload: {
      helpful: 'Helpful vote',
      flag: 'Flag',
      withdrawal: 'Withdrawn vote',
    },
    byline: {
      photo: 'Photo by {{name}}',
      review: 'Review by {{name}}',
      reply: 'Reply by {{name}}',
    },
    hidden: {
      title: 'Hidden from other explorers',
      flags: 'This was flagged as not appropriate',
      awaitingDecision: 'A moderator will decide.',
      moderator: 'Removed by a moderator',
      reasonFailed: 'The reason couldn’t be loaded.',
    },
  },
  fr: {
    helpful: 'Utile',
    helpfulTotal: 'Utile · {{total, number}}',
    helpfulReceived_one: 'Jugé utile par {{count, number}} personne',
    helpfulReceived_other: 'Jugé utile par {{count, number}} personnes',
    flag: 'Inapproprié',
    flagged: 'Merci. Un contenu signalé par plusieurs personnes est transmis à la modération.',
    upload: {
      helpful: 'Vote «\u00A0Utile\u00A0»',
      flag: 'Signalement',
      withdrawal: 'Retrait d’un vote',
    },
    byline: {
      photo: 'Photo publiée par {{name}}',
      review: 'Avis publié par {{name}}',
      reply: 'Réponse publiée par {{name}}',
    },
    hidden: {
      title: 'Contenu masqué aux autres membres',
      flags: 'Il a été signalé comme inapproprié',
      awaitingDecision: 'La modération va l’examiner.',
      moderator: 'Contenu retiré par la modération',
      reasonFailed: 'Impossible de charger le motif.',
    },
  },
});
