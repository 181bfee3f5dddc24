import { defineMessages } from '../defineMessages';

export const submissions = defineMessages({
  en: {
    title: 'Share a place',
    prompt: 'Know a spot that’s missing? Add it in a minute.',
    uploadLabel: 'New place',
    submit: 'Submit',
    fields: {
      name: 'Name',
      category: 'Category',
      position: 'Position',
      description: 'Description (optional)',
      descriptionPlaceholder: 'What makes it worth the trip?',
    },
    missing: {
      name: 'Enter a name of at least {{minLength}} characters',
      category: 'Choose a category',
      coordinates: 'Place the pin on the map',
    },
    position: {
      map: 'Position of the place',
      hint: 'Tap the map to put the pin on the exact spot.',
      useMine: 'My position',
      denied: 'Location is off. Choose a town or move the map to find the place.',
      unavailable: 'We can’t find your position. Choose a town or move the map to find the place.',
      abroad: 'You are outside France. Choose a town or move the map to find the place.',
    },
    gpx: {
      label: 'GPS track (optional)',
      attach: 'Attach a GPX file',
      unnamed: 'GPX file',
      remove: 'Remove the GPX file',
      removed: 'GPX file removed',
      restore: 'Undo',
      hint: 'The whole track will be public, so make sure it doesn’t start at your home.',
      tooLarge: 'This file is too large. The limit is {{maxMegabytes}} MB.',
      unreadable: 'We couldn’t open this file. Try again, or choose another.',
    },
    duplicate: '{{name}} is {{distance}} away. Is it the same place?',
    limit:
      'You can have {{maxCount}} places pending at a time. This draft is kept until you can send it.',
    close: {
      title: 'Keep this draft?',
      message: 'It stays on this device, and opens the next time you share a place.',
      keep: 'Keep for later',
      discard: 'Discard the draft',
    },
    replace: {
      title: 'Replace your draft?',
      message: 'You have another place in progress. Editing {{name}} discards that draft.',
      confirm: 'Replace',
    },
    mine: {
      title: 'My submissions',
      pendingCount: '{{pendingCount}} pending',
      emptyTitle: 'No submissions yet',
      emptyMessage:
        'Know a cove, a viewpoint or a market that’s missing? Share it with other explorers.',
      status: { pending: 'Pending', published: 'Published', rejected: 'Rejected' },
      checking: 'We’re checking this place. It usually takes a few seconds.',
      pendingReview: 'A moderator will look at this place',
      rejected: 'Why it wasn’t published',
      moderatorDecision: 'A moderator decided not to publish it.',
      resubmit: 'Edit and resubmit',
      photosMissing: 'Some photos couldn’t be loaded. Add them again.',
      deleteTitle: 'Delete this submission?',
      deleteMessage: '{{name}} and its photos will be deleted for good.',
    },
  },
  fr: {
    title: 'Proposer un lieu',
    prompt: 'Il manque un endroit\u00A0? Ajoutez-le en une minute.',
    uploadLabel: 'Nouveau lieu',
    submit: 'Envoyer',
    fields: {
      name: 'Nom',
      category: 'Catégorie',
      position: 'Emplacement',
      description: 'Description (facultative)',
      descriptionPlaceholder: 'Pourquoi vaut-il le détour\u00A0?',
    },
    missing: {
      name: 'Saisissez un nom d’au moins {{minLength}} caractères',
      category: 'Choisissez une catégorie',
      coordinates: 'Placez le repère sur la carte',
    },
    position: {
      map: 'Emplacement du lieu',
      hint: 'Touchez la carte pour placer le repère avec précision.',
      useMine: 'Ma position',
      denied: 'La localisation est désactivée. Choisissez une ville ou déplacez la carte.',
      unavailable: 'Position introuvable. Choisissez une ville ou déplacez la carte.',
      abroad:
        'Vous n’êtes pas en France métropolitaine. Choisissez une ville ou déplacez la carte.',
    },
    gpx: {
      label: 'Trace GPS (facultative)',
      attach: 'Joindre un fichier GPX',
      unnamed: 'Fichier GPX',
      remove: 'Retirer le fichier GPX',
      removed: 'Fichier GPX retiré',
      restore: 'Rétablir',
      hint: 'Toute la trace sera publique\u00A0: vérifiez qu’elle ne part pas de chez vous.',
      tooLarge: 'Ce fichier est trop lourd. La limite est de {{maxMegabytes}}\u00A0Mo.',
      unreadable: 'Impossible d’ouvrir ce fichier. Réessayez ou choisissez-en un autre.',
    },
    duplicate: '«\u00A0{{name}}\u00A0» se trouve à {{distance}}. Est-ce le même lieu\u00A0?',
    limit:
      'Vous pouvez avoir {{maxCount}} lieux en attente à la fois. Ce brouillon est conservé d’ici là.',
    close: {
      title: 'Garder ce brouillon\u00A0?',
      message:
        'Il reste sur cet appareil et s’ouvrira la prochaine fois que vous proposerez un lieu.',
      keep: 'Garder pour plus tard',
      discard: 'Supprimer le brouillon',
    },
    replace: {
      title: 'Remplacer votre brouillon\u00A0?',
      message:
        'Vous avez un autre lieu en cours. Modifier «\u00A0{{name}}\u00A0» supprimera ce brouillon.',
      confirm: 'Remplacer',
    },
    mine: {
      title: 'Mes propositions',
      pendingCount: '{{pendingCount}} en attente',
      emptyTitle: 'Pas encore de proposition',
      emptyMessage:
        'Il manque une crique, un point de vue ou un marché\u00A0? Faites-en profiter les autres.',
      status: { pending: 'En attente', published: 'Publié', rejected: 'Refusé' },
      checking: 'Nous vérifions ce lieu. Cela prend en général quelques secondes.',
      pendingReview: 'La modération va examiner ce lieu',
      rejected: 'Motif du refus',
      moderatorDecision: 'La modération a décidé de ne pas le publier.',
      resubmit: 'Modifier et renvoyer',
      photosMissing: 'Certaines photos n’ont pas pu être chargées. Ajoutez-les à nouveau.',
      deleteTitle: 'Supprimer cette proposition\u00A0?',
      deleteMessage:
        'Le lieu «\u00A0{{name}}\u00A0» et ses photos seront définitivement supprimés.',
    },
  },
});
