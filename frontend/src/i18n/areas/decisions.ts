import { defineMessages } from '../defineMessages';

export const decisions = defineMessages({
  en: {
    title: 'Moderation',
    waitingCount: '{{count, number}} waiting',
    removal: { photo: 'Remove the photo', review: 'Remove the review', reply: 'Remove the reply' },
    reason: 'Reason, shown to the author',
    effects: {
      danger: 'The warning will be removed and its photo deleted. You can restore it from the log.',
      place: 'The place won’t appear in the app. You can restore it from the log.',
      photo: 'The photo will be hidden from other explorers. You can restore it from the log.',
      review:
        'The review will be hidden and left out of the rating. You can restore it from the log.',
      reply: 'The reply will be hidden from other explorers. You can restore it from the log.',
      user_report: 'The report will be closed, and the account left as it is.',
      report: 'The report will be closed, and the place left as it is.',
      user: 'This explorer will no longer be able to contribute. Their published content stays.',
    },
    outcomes: {
      approve: 'Approved',
      reject: 'Rejected',
      restore: 'Restored',
      suspend: 'Suspended',
      edit: 'Edited',
      resolve: 'Resolved',
    },
    ownTitle: 'Moderation decisions',
  },
  fr: {
    title: 'Modération',
    waitingCount: '{{count, number}} en attente',
    removal: { photo: 'Retirer la photo', review: 'Retirer l’avis', reply: 'Retirer la réponse' },
    reason: 'Motif, communiqué à l’auteur',
    effects: {
      danger:
        'L’avertissement sera retiré et sa photo supprimée. Vous pourrez le rétablir depuis le journal.',
      place: 'Le lieu n’apparaîtra pas dans l’application. Le journal permet de le rétablir.',
      photo: 'La photo sera masquée aux autres membres. Le journal permet de la rétablir.',
      review: 'L’avis sera masqué et exclu de la note. Le journal permet de le rétablir.',
      reply: 'La réponse sera masquée aux autres membres. Le journal permet de la rétablir.',
      user_report: 'Le signalement sera clos, et le compte restera inchangé.',
      report: 'Le signalement sera clos, et le lieu restera inchangé.',
      user: 'Cette personne ne pourra plus contribuer. Ses contributions publiées restent en ligne.',
    },
    outcomes: {
      approve: 'Approuvé',
      reject: 'Refusé',
      restore: 'Rétabli',
      suspend: 'Suspendu',
      edit: 'Modifié',
      resolve: 'Résolu',
    },
    ownTitle: 'Décisions de modération',
  },
});
