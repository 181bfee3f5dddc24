import { defineMessages } from '../defineMessages';

export const photos = defineMessages({
  en: {
    title: 'Photos',
    seeAll: 'See all',
    open: 'View full screen',
    position: 'Photo {{position}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    empty: {
      title: 'No photos yet',
      message: 'This place has no photo so far.',
      action: 'Back to the place',
    },
    field: {
      label: 'Photos · {{photoCount}} of {{maxCount}}',
      sources: { camera: 'Camera', library: 'Library' },
      remove: 'Remove photo {{position}}',
      removed: 'Photo removed',
      restore: 'Undo',
      required: 'Add at least one photo',
      preparing: 'Preparing your photos',
      failures: {
        cameraDeclined: 'Allow the camera to take a photo, or choose one from your library.',
        cameraDenied:
          'Vadrouille needs the camera to photograph the place. Allow it in the settings.',
        libraryDenied:
          'Vadrouille needs access to your photos to add the ones you choose. Allow it in the settings.',
        cameraUnavailable: 'The camera couldn’t be opened. Choose a photo from your library.',
        unreadable: 'A file couldn’t be opened as a photo. Choose a JPEG, PNG or WebP image.',
        saveFailed: 'A photo couldn’t be saved. Check that this device has free space.',
        tooMany: 'Some photos were left out: the limit is {{maxCount}}.',
      },
    },
    add: {
      action: 'Photo',
      title: 'Add photos',
      notice:
        'Share only photos that you took. Everyone will see them with your display name, but without their location data.',
      submit: 'Publish',
      sent_one: 'Thank you! Your photo is published.',
      sent_other: 'Thank you! Your photos are published.',
      pendingReview: 'Thank you! A moderator will check before publishing.',
      discard: { title: 'Discard these photos?', message: 'They haven’t been published yet.' },
    },
    mine: {
      title: 'My photos',
      emptyMessage: 'Open a place that you have visited and choose Photo to share yours.',
      emptyAction: 'Explore places',
      visible: 'Published',
      hidden: 'Hidden',
      helpful_one: '{{count}} explorer found it helpful',
      helpful_other: '{{count}} explorers found it helpful',
      deleteTitle: 'Delete this photo?',
      deleteMessage: 'It will be removed from {{name}} for good.',
    },
  },
  fr: {
    title: 'Photos',
    seeAll: 'Tout voir',
    open: 'Voir en plein écran',
    position: 'Photo {{position}} sur {{total}}',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    empty: {
      title: 'Pas encore de photo',
      message: 'Ce lieu n’a aucune photo pour le moment.',
      action: 'Revenir au lieu',
    },
    field: {
      label: 'Photos · {{photoCount}} sur {{maxCount}}',
      sources: { camera: 'Appareil photo', library: 'Galerie' },
      remove: 'Retirer la photo {{position}}',
      removed: 'Photo retirée',
      restore: 'Rétablir',
      required: 'Ajoutez au moins une photo',
      preparing: 'Préparation de vos photos',
      failures: {
        cameraDeclined: 'Autorisez l’appareil photo, ou choisissez une photo dans votre galerie.',
        cameraDenied:
          'Vadrouille a besoin de l’appareil photo pour photographier le lieu. Autorisez-le dans les réglages.',
        libraryDenied:
          'Vadrouille a besoin d’accéder à vos photos pour ajouter celles que vous choisissez. Autorisez cet accès dans les réglages.',
        cameraUnavailable:
          'Impossible d’ouvrir l’appareil photo. Choisissez une photo dans votre galerie.',
        unreadable: 'Un fichier n’a pas pu être ouvert. Choisissez une image JPEG, PNG ou WebP.',
        saveFailed:
          'Une photo n’a pas pu être enregistrée. Vérifiez l’espace libre de cet appareil.',
        tooMany: 'Certaines photos n’ont pas été ajoutées\u00A0: la limite est de {{maxCount}}.',
      },
    },
    add: {
      action: 'Photo',
      title: 'Ajouter des photos',
      notice:
        'Ne partagez que vos propres photos. Elles seront visibles par tous avec votre nom public, mais sans leurs données de localisation.',
      submit: 'Publier',
      sent_one: 'Merci\u00A0! Votre photo est publiée.',
      sent_other: 'Merci\u00A0! Vos photos sont publiées.',
      pendingReview: 'Merci\u00A0! La modération vérifiera votre envoi avant publication.',
      discard: {
        title: 'Abandonner ces photos\u00A0?',
        message: 'Elles n’ont pas encore été publiées.',
      },
    },
    mine: {
      title: 'Mes photos',
      emptyMessage:
        'Ouvrez un lieu que vous avez visité et choisissez Photo pour partager les vôtres.',
      emptyAction: 'Explorer les lieux',
      visible: 'Publiée',
      hidden: 'Masquée',
      helpful_one: '{{count}} personne l’a trouvée utile',
      helpful_other: '{{count}} personnes l’ont trouvée utile',
      deleteTitle: 'Supprimer cette photo\u00A0?',
      deleteMessage: 'Elle sera définitivement retirée du lieu «\u00A0{{name}}\u00A0».',
    },
  },
});
