import { defineMessages } from '../defineMessages';

export const reviews = defineMessages({
  en: {
    title: 'Reviews',
    action: 'Review',
    write: 'Write a review',
    edit: 'Edit',
    empty: 'No reviews yet. Been here? Tell other explorers what to expect.',
    loadFailed: 'The reviews couldn’t be loaded.',
    showMore: 'Show more reviews',
    stars_one: '{{count}} star out of 5',
    stars_other: '{{count}} stars out of 5',
    visited: 'Visited in {{month}}',
    edited: 'Edited',
    placeRemoved: '{{placeName}} has been removed from Vadrouille. Only you can see this review.',
    saved: {
      visible: 'Your review is published.',
      hidden: 'Your review is saved. A moderator will check it first.',
    },
    form: {
      rating: 'Your rating',
      ratingRequired: 'Choose a rating.',
      ratingNames: {
        1: 'Disappointing',
        2: 'So-so',
        3: 'Pleasant',
        4: 'Very good',
        5: 'Unmissable',
      },
      length: '{{length, number}} / {{limit, number}}',
      text: 'Your review (optional)',
      placeholder: 'What did you like? Any tips on access, parking or crowds?',
      visitMonth: 'Month of visit (optional)',
      publish: 'Publish',
      replace: 'Replace my review',
      replaceNotice: 'You have already reviewed this place. This review will replace that one.',
    },
    deletion: {
      action: 'Delete',
      title: 'Delete your review?',
      message: 'Your rating and text for {{placeName}} will be deleted for good.',
    },
    editDeletion: {
      action: 'Discard',
      title: 'Discard your changes?',
      message: 'Your earlier review of {{placeName}} will stay as it is.',
    },
    own: {
      title: 'My reviews',
      emptyTitle: 'No reviews yet',
      emptyMessage: 'Open a place you have been to and tell others about it.',
    },
  },
  fr: {
    title: 'Avis',
    action: 'Avis',
    write: 'Écrire un avis',
    edit: 'Modifier',
    empty: 'Pas encore d’avis. Vous connaissez ce lieu\u00A0? Racontez votre visite.',
    loadFailed: 'Impossible de charger les avis.',
    showMore: 'Voir plus d’avis',
    stars_one: '{{count}} étoile sur 5',
    stars_other: '{{count}} étoiles sur 5',
    visited: 'Visité en {{month}}',
    edited: 'Modifié',
    placeRemoved:
      'Le lieu «\u00A0{{placeName}}\u00A0» a été retiré de Vadrouille. Personne d’autre ne voit cet avis.',
    saved: {
      visible: 'Votre avis est publié.',
      hidden: 'Votre avis est enregistré. La modération va d’abord le vérifier.',
    },
    form: {
      rating: 'Votre note',
      ratingRequired: 'Choisissez une note.',
      ratingNames: {
        1: 'Décevant',
        2: 'Moyen',
        3: 'Agréable',
        4: 'Très bien',
        5: 'Incontournable',
      },
      length: '{{length, number}} / {{limit, number}}',
      text: 'Votre avis (facultatif)',
      placeholder:
        'Qu’avez-vous aimé\u00A0? Un conseil sur l’accès, le parking, l’affluence\u00A0?',
      visitMonth: 'Mois de la visite (facultatif)',
      publish: 'Publier',
      replace: 'Remplacer mon avis',
      replaceNotice: 'Vous avez déjà donné un avis sur ce lieu. Celui-ci le remplacera.',
    },
    deletion: {
      action: 'Supprimer',
      title: 'Supprimer votre avis\u00A0?',
      message:
        'Votre note et votre texte sur «\u00A0{{placeName}}\u00A0» seront définitivement supprimés.',
    },
    editDeletion: {
      action: 'Abandonner',
      title: 'Abandonner vos modifications\u00A0?',
      message: 'Votre avis précédent sur «\u00A0{{placeName}}\u00A0» restera tel quel.',
    },
    own: {
      title: 'Mes avis',
      emptyTitle: 'Pas encore d’avis',
      emptyMessage: 'Ouvrez un lieu que vous avez visité et racontez-le aux autres.',
    },
  },
});
