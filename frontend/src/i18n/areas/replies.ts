import { defineMessages } from '../defineMessages';

export const replies = defineMessages({
  en: {
    title: 'Replies',
    action: 'Reply',
    uploadLabel: 'Reply',
    count_one: '{{count, number}} reply',
    count_other: '{{count, number}} replies',
    write: 'Write a reply',
    field: 'Your reply',
    placeholder: 'Ask a question or add a tip',
    saved: {
      visible: 'Your reply is published.',
      hidden: 'A moderator will read your reply before it appears.',
    },
    emptyTitle: 'No replies yet',
    emptyMessage: 'Ask a question, or add what you know about this place.',
    missingTitle: 'Review unavailable',
    missingMessage: 'It has been deleted or hidden, along with its replies.',
    deletion: { title: 'Delete this reply?', message: 'This can’t be undone.' },
  },
  fr: {
    title: 'Réponses',
    action: 'Répondre',
    uploadLabel: 'Réponse',
    count_one: '{{count, number}} réponse',
    count_other: '{{count, number}} réponses',
    write: 'Écrire une réponse',
    field: 'Votre réponse',
    placeholder: 'Posez une question ou ajoutez un conseil',
    saved: {
      visible: 'Votre réponse est publiée.',
      hidden: 'La modération lira votre réponse avant sa publication.',
    },
    emptyTitle: 'Pas encore de réponse',
    emptyMessage: 'Posez une question, ou partagez ce que vous savez de ce lieu.',
    missingTitle: 'Avis indisponible',
    missingMessage: 'Il a été supprimé ou masqué, ainsi que ses réponses.',
    deletion: {
      title: 'Supprimer cette réponse\u00A0?',
      message: 'Cette action est irréversible.',
    },
  },
});
