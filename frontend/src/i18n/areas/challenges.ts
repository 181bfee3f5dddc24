import { defineMessages } from '../defineMessages';

export const challenges = defineMessages({
  en: {
    title: 'Photo challenge',
    schedule: { upcoming: 'Opens {{date}}', open: 'Ends {{date}}', closed: 'Ended {{date}}' },
    enter: 'Enter',
    alreadyEntered: 'You have already entered this challenge',
    rules:
      'One photo each, taken by you in France. The one with the most Helpful votes wins; a tie goes to the earlier entry.',
    entries: 'Entries',
    finalVotes_one: 'Voting closed · {{count}} vote',
    finalVotes_other: 'Voting closed · {{count}} votes',
    openEntry_one: 'Entry by {{name}}, {{count}} Helpful vote',
    openEntry_other: 'Entry by {{name}}, {{count}} Helpful votes',
    empty: {
      upcoming: { title: 'Not open yet', message: 'Get your camera ready and come back soon.' },
      open: {
        title: 'No entries yet',
        message: 'Be the first: tap Enter and pick your best photo.',
      },
      closed: { title: 'No entries', message: 'A new challenge opens every month.' },
    },
    entry: {
      label: 'Challenge entry',
      submit: 'Send my entry',
      sent: 'Your photo is in. Good luck!',
      pendingReview: 'A moderator will check your photo before it appears.',
      discard: { title: 'Discard this photo?', message: 'It hasn’t been entered yet.' },
      own: 'Your entry',
      withdraw: 'Withdraw',
      withdrawTitle: 'Withdraw your entry?',
      withdrawMessage: 'The photo and its votes will be deleted for good.',
    },
    winners: {
      title: 'Past winners',
      label: 'Winner',
      votes_one: 'Won with {{count}} Helpful vote',
      votes_other: 'Won with {{count}} Helpful votes',
      openPhoto: 'Open the winning photo: {{theme}}',
      removed: 'The winning photo is no longer available.',
      pending: 'The result will be announced once a moderator has checked an entry.',
      none: 'There is no winner: no eligible entry received a vote.',
      emptyTitle: 'No winner yet',
      emptyMessage: 'Winners appear here when a challenge ends. Enter this month’s, or vote.',
    },
  },
  fr: {
    title: 'Défi photo',
    schedule: {
      upcoming: 'À partir du {{date}}',
      open: 'Jusqu’au {{date}}',
      closed: 'Terminé le {{date}}',
    },
    enter: 'Participer',
    alreadyEntered: 'Vous participez déjà à ce défi',
    rules:
      'Une photo par personne, prise par vous en France. Celle qui a le plus de votes «\u00A0Utile\u00A0» gagne\u00A0; à égalité, la première envoyée.',
    entries: 'Participations',
    finalVotes_one: 'Défi terminé · {{count}} vote',
    finalVotes_other: 'Défi terminé · {{count}} votes',
    openEntry_one: 'Participation de {{name}}, {{count}} vote Utile',
    openEntry_other: 'Participation de {{name}}, {{count}} votes Utile',
    empty: {
      upcoming: {
        title: 'Pas encore ouvert',
        message: 'Préparez votre appareil et revenez bientôt.',
      },
      open: {
        title: 'Pas encore de participation',
        message: 'Lancez-vous\u00A0: touchez Participer et choisissez votre plus belle photo.',
      },
      closed: { title: 'Aucune participation', message: 'Un nouveau défi commence chaque mois.' },
    },
    entry: {
      label: 'Participation au défi',
      submit: 'Envoyer ma photo',
      sent: 'Votre photo est en lice. Bonne chance\u00A0!',
      pendingReview: 'Un modérateur vérifiera votre photo avant sa publication.',
      discard: {
        title: 'Abandonner cette photo\u00A0?',
        message: 'Elle n’a pas encore été envoyée.',
      },
      own: 'Votre photo',
      withdraw: 'Retirer',
      withdrawTitle: 'Retirer votre participation\u00A0?',
      withdrawMessage: 'La photo et ses votes seront définitivement supprimés.',
    },
    winners: {
      title: 'Palmarès',
      label: '1er prix',
      votes_one: 'L’emporte avec {{count}} vote «\u00A0Utile\u00A0»',
      votes_other: 'L’emporte avec {{count}} votes «\u00A0Utile\u00A0»',
      openPhoto: 'Ouvrir la photo gagnante\u00A0: {{theme}}',
      removed: 'La photo gagnante n’est plus disponible.',
      pending: 'Le résultat sera annoncé dès que la modération aura examiné une participation.',
      none: 'Pas de photo gagnante\u00A0: aucune participation en lice n’a reçu de vote.',
      emptyTitle: 'Pas encore de palmarès',
      emptyMessage:
        'Les photos gagnantes apparaissent ici à la fin de chaque défi. Participez ou votez.',
    },
  },
});
