import { defineMessages } from '../defineMessages';

export const offlineMaps = defineMessages({
  en: {
    title: 'Offline maps',
    downloadArea: 'Download this area',
    manage: 'Manage',
    name: 'Name',
    update: 'Update',
    showOnMap: 'Shows the area on the map',
    megabytes: '{{size}}\u00A0MB',
    gigabytes: '{{size}}\u00A0GB',
    contents_one: '{{size}} · {{count, number}} place',
    contents_other: '{{size}} · {{count, number}} places',
    savedOn: 'Saved on {{date}}',
    empty: {
      title: 'Take the map with you',
      message:
        'Download an area before you set off. Its map, places and hikes will open even with no signal.',
    },
    storage: {
      used: '{{size}} used',
      free: '{{size}} free',
      slots: '{{slotCount}} of {{maxCount}}',
    },
    rename: { label: 'Rename {{name}}', title: 'Rename the area' },
    delete: {
      label: 'Delete {{name}}',
      title: 'Delete “{{name}}”?',
      message: 'Its map and places will no longer open offline. You can download it again later.',
    },
    new: {
      title: 'New area',
      hint: 'Frame the area on the map.',
      mapLabel: 'Map of the area to download',
      defaultName: 'My area',
      estimating: 'Estimating the size…',
      noEstimate: 'Size not available',
      tooLarge: 'Zoom in to choose a smaller area, of {{maxSize}} at most.',
      approximateSize: 'About {{size}}',
      insufficientSpace:
        'Downloading this area needs {{required}} of storage, and only {{free}} is free. Zoom in or free up some space.',
      download: 'Download',
    },
    download: {
      label: 'Download of {{name}}',
      cancel: 'Cancel the download of {{name}}',
      keepOpen: 'Keep the app open until it’s done.',
      failed: 'Not saved',
      queued: 'Waiting to start',
      preparing: 'Preparing the map… {{percentage}}',
      downloading: 'Downloading… {{percentage}}',
      unpacking: 'Finishing… {{percentage}}',
      paused: 'Paused until the connection returns',
    },
    hike: {
      title: 'Offline map',
      save: 'Save for offline',
      saved: 'This hike is available offline.',
      tooLong: 'This hike is too long for one area. Download it in several parts.',
    },
    toast: {
      saved: '“{{name}}” is available offline.',
      failed: '“{{name}}” couldn’t be downloaded.',
      details: 'See why',
    },
    errors: {
      limit_reached: 'You can keep {{maxCount}} areas. Delete one to add another.',
      region_too_large: 'This area is too large. Choose a smaller one, of {{maxSize}} at most.',
      out_of_coverage: 'This area is outside the map of France.',
      build_failed: 'The map couldn’t be prepared. Please try again in a moment.',
      storage_full:
        'There isn’t enough storage on this device. Free up some space, then try again.',
      storage_failed: 'The files couldn’t be saved on this device. Please try again.',
      damaged_archive: 'The download was damaged. Please try again.',
      unsupported_version: 'Update Vadrouille to download this area.',
    },
  },
  fr: {
    title: 'Cartes hors ligne',
    downloadArea: 'Télécharger cette zone',
    manage: 'Gérer',
    name: 'Nom',
    update: 'Mettre à jour',
    showOnMap: 'Affiche la zone sur la carte',
    megabytes: '{{size}}\u00A0Mo',
    gigabytes: '{{size}}\u00A0Go',
    contents_one: '{{size}} · {{count, number}} lieu',
    contents_other: '{{size}} · {{count, number}} lieux',
    savedOn: 'Enregistrée le {{date}}',
    empty: {
      title: 'Emportez la carte avec vous',
      message:
        'Téléchargez une zone avant de partir. Sa carte, ses lieux et ses randonnées s’ouvriront même sans réseau.',
    },
    storage: {
      used: '{{size}} utilisés',
      free: '{{size}} libres',
      slots: '{{slotCount}} sur {{maxCount}}',
    },
    rename: { label: 'Renommer {{name}}', title: 'Renommer la zone' },
    delete: {
      label: 'Supprimer {{name}}',
      title: 'Supprimer «\u00A0{{name}}\u00A0»\u00A0?',
      message:
        'Sa carte et ses lieux ne s’ouvriront plus hors ligne. Vous pourrez la télécharger de nouveau.',
    },
    new: {
      title: 'Nouvelle zone',
      hint: 'Cadrez la zone sur la carte.',
      mapLabel: 'Carte de la zone à télécharger',
      defaultName: 'Ma zone',
      estimating: 'Estimation de la taille…',
      noEstimate: 'Taille indisponible',
      tooLarge: 'Zoomez pour choisir une zone plus petite, de {{maxSize}} au plus.',
      approximateSize: 'Environ {{size}}',
      insufficientSpace:
        'Il faut {{required}} pour télécharger cette zone, et il ne reste que {{free}}. Zoomez ou libérez de l’espace.',
      download: 'Télécharger',
    },
    download: {
      label: 'Téléchargement de la zone {{name}}',
      cancel: 'Annuler le téléchargement de la zone {{name}}',
      keepOpen: 'Gardez l’application ouverte jusqu’à la fin.',
      failed: 'Non enregistrée',
      queued: 'En attente',
      preparing: 'Préparation de la carte… {{percentage}}',
      downloading: 'Téléchargement… {{percentage}}',
      unpacking: 'Finalisation… {{percentage}}',
      paused: 'En pause, en attente de connexion',
    },
    hike: {
      title: 'Carte hors ligne',
      save: 'Enregistrer hors ligne',
      saved: 'Cette randonnée est disponible hors ligne.',
      tooLong:
        'Cette randonnée est trop longue pour une seule zone. Téléchargez-la en plusieurs fois.',
    },
    toast: {
      saved: '«\u00A0{{name}}\u00A0» est disponible hors ligne.',
      failed: 'Impossible de télécharger «\u00A0{{name}}\u00A0».',
      details: 'Voir pourquoi',
    },
    errors: {
      limit_reached:
        'Vous pouvez garder {{maxCount}} zones. Supprimez-en une pour en ajouter une autre.',
      region_too_large:
        'Cette zone est trop grande. Choisissez-en une plus petite, de {{maxSize}} au plus.',
      out_of_coverage: 'Cette zone est en dehors de la carte de France.',
      build_failed: 'La carte n’a pas pu être préparée. Réessayez dans un instant.',
      storage_full: 'Il n’y a pas assez d’espace sur cet appareil. Libérez-en, puis réessayez.',
      storage_failed: 'Les fichiers n’ont pas pu être enregistrés sur cet appareil. Réessayez.',
      damaged_archive: 'Le fichier téléchargé est endommagé. Réessayez.',
      unsupported_version: 'Mettez Vadrouille à jour pour télécharger cette zone.',
    },
  },
});
