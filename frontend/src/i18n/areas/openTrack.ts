import { defineMessages } from '../defineMessages';

export const openTrack = defineMessages({
  en: {
    title: 'Open a file',
    formats: 'GPX, KML, KMZ, TCX, FIT or GeoJSON',
    dropHint: 'Choose a track file, or drop it on this page.',
    openWithHint: 'Choose a track file, or use “Open with” in another app.',
    choose: 'Choose a file',
    reading: 'Reading the file…',
    defaultName: 'Imported walk',
    choice: {
      question: 'This file has {{count}} tracks. Which one do you want?',
      unnamed: 'Track {{number}}',
      all: 'Keep them all as one walk',
      waypoints_one: 'The file’s waypoint is kept too.',
      waypoints_other: 'The file’s {{count}} waypoints are kept too.',
    },
    invalidWaypoints_one: 'One waypoint was left out: it has no valid position.',
    invalidWaypoints_other: '{{count}} waypoints were left out: they have no valid position.',
    failure: 'This file cannot be opened',
    errors: {
      empty: 'The file is empty. Download or export it again.',
      encoding: 'Its text is encoded as {{encoding}}. Save or export it as UTF-8.',
      invalidFile: 'The file is damaged. Download or export it again.',
      invalidPosition:
        'It has positions that are not latitudes and longitudes. Export it in WGS 84.',
      invalidXml: 'The file is damaged at line {{line}}. Download or export it again.',
      noTrack: 'It contains no track and no waypoint.',
      tooLarge: 'Its content exceeds the limit of {{sizeMb}}\u00A0MB.',
      tooManyParts: 'It has more than {{partCount, number}} tracks, segments or waypoints.',
      truncated: 'The file is cut short. Download or export it again.',
      unreadable: 'The file could not be read. Check your connection, then choose it again.',
      unsupported: 'It is not a track file. Choose a GPX, KML, KMZ, TCX, FIT or GeoJSON file.',
    },
  },
  fr: {
    title: 'Ouvrir un fichier',
    formats: 'GPX, KML, KMZ, TCX, FIT ou GeoJSON',
    dropHint: 'Choisissez le fichier d’une trace, ou déposez-le sur cette page.',
    openWithHint:
      'Choisissez le fichier d’une trace, ou utilisez «\u00A0Ouvrir avec\u00A0» dans une autre application.',
    choose: 'Choisir un fichier',
    reading: 'Lecture du fichier…',
    defaultName: 'Balade importée',
    choice: {
      question: 'Ce fichier contient {{count}} traces. Laquelle voulez-vous\u00A0?',
      unnamed: 'Trace {{number}}',
      all: 'Tout garder en une seule balade',
      waypoints_one: 'Le point de repère du fichier est conservé aussi.',
      waypoints_other: 'Les {{count}} points de repère du fichier sont conservés aussi.',
    },
    invalidWaypoints_one: 'Un point de repère sans position valide a été ignoré.',
    invalidWaypoints_other: '{{count}} points de repère sans position valide ont été ignorés.',
    failure: 'Impossible d’ouvrir ce fichier',
    errors: {
      empty: 'Le fichier est vide. Téléchargez-le ou exportez-le à nouveau.',
      encoding: 'Son texte est encodé en {{encoding}}. Enregistrez-le ou exportez-le en UTF-8.',
      invalidFile: 'Le fichier est endommagé. Téléchargez-le ou exportez-le à nouveau.',
      invalidPosition:
        'Certaines positions ne sont pas des latitudes et longitudes. Exportez-le en WGS 84.',
      invalidXml:
        'Le fichier est endommagé à la ligne {{line}}. Téléchargez-le ou exportez-le à nouveau.',
      noTrack: 'Il ne contient ni trace ni point de repère.',
      tooLarge: 'Son contenu dépasse la limite de {{sizeMb}}\u00A0Mo.',
      tooManyParts:
        'Il contient plus de {{partCount, number}} traces, segments ou points de repère.',
      truncated: 'Le fichier est incomplet. Téléchargez-le ou exportez-le à nouveau.',
      unreadable:
        'Le fichier n’a pas pu être lu. Vérifiez votre connexion, puis choisissez-le à nouveau.',
      unsupported:
        'Ce n’est pas le fichier d’une trace. Choisissez un fichier GPX, KML, KMZ, TCX, FIT ou GeoJSON.',
    },
  },
});
