import { defineMessages } from '../defineMessages';

export const walks = defineMessages({
  en: {
    title: 'My walks',
    history: 'History',
    empty: {
      title: 'No walks yet',
      message:
        'Open a friend’s track, draw your own, find a loop or record your day. Walks need no account and stay on this device.',
    },
    create: {
      title: 'New walk',
      file: { label: 'Open a file', description: 'GPX, KML, KMZ, TCX, FIT or GeoJSON' },
      draw: { label: 'Draw a walk', description: 'Tap the map, and the line follows the paths' },
      loop: { label: 'A loop from here', description: 'Choose a length or a duration' },
      record: { label: 'Record', description: 'Keep the track of your walk' },
    },
    origins: {
      file: 'Imported on {{date}}',
      drawn: 'Drawn on {{date}}',
      loop: 'Loop created on {{date}}',
      recorded: 'Recorded on {{date}}',
    },
    waypointCount_one: '{{count}} waypoint',
    waypointCount_other: '{{count}} waypoints',
    waypoints: 'Waypoints',
    unnamedWaypoint: 'Waypoint {{number}}',
    edit: { title: 'Rename or delete', name: 'Name', save: 'Save', delete: 'Delete this walk' },
    deleted: '“{{name}}” deleted',
    storageFailed: 'The change could not be saved on this device. Free some space, then try again.',
    unreadable: 'This walk’s track could not be read on this device.',
    coverage: {
      outside_france: 'This walk is outside France, so the map and the weather do not cover it.',
      too_long: 'This track is too long for one forecast. Open its stages to get their weather.',
    },
    straightLines: 'Some parts are straight lines that follow no known path.',
    missing: {
      title: 'Walk not found',
      message: 'It was deleted, or it is on another device.',
    },
  },
  fr: {
    title: 'Mes balades',
    history: 'Historique',
    empty: {
      title: 'Aucune balade pour l’instant',
      message:
        'Ouvrez la trace d’un ami, dessinez la vôtre, trouvez une boucle ou enregistrez votre sortie. Sans compte, et tout reste sur cet appareil.',
    },
    create: {
      title: 'Nouvelle balade',
      file: { label: 'Ouvrir un fichier', description: 'GPX, KML, KMZ, TCX, FIT ou GeoJSON' },
      draw: {
        label: 'Dessiner une balade',
        description: 'Touchez la carte, le tracé suit les chemins',
      },
      loop: { label: 'Une boucle d’ici', description: 'Choisissez une distance ou une durée' },
      record: { label: 'Enregistrer', description: 'Gardez la trace de votre sortie' },
    },
    origins: {
      file: 'Importée le {{date}}',
      drawn: 'Dessinée le {{date}}',
      loop: 'Boucle créée le {{date}}',
      recorded: 'Enregistrée le {{date}}',
    },
    waypointCount_one: '{{count}} point de repère',
    waypointCount_other: '{{count}} points de repère',
    waypoints: 'Points de repère',
    unnamedWaypoint: 'Point {{number}}',
    edit: {
      title: 'Renommer ou supprimer',
      name: 'Nom',
      save: 'Enregistrer',
      delete: 'Supprimer cette balade',
    },
    deleted: '«\u00A0{{name}}\u00A0» supprimée',
    storageFailed:
      'La modification n’a pas pu être enregistrée sur cet appareil. Libérez de l’espace, puis réessayez.',
    unreadable: 'La trace de cette balade n’a pas pu être lue sur cet appareil.',
    coverage: {
      outside_france:
        'Cette balade est hors de France\u00A0: la carte et la météo ne la couvrent pas.',
      too_long:
        'Cette trace est trop longue pour une seule prévision. Ouvrez ses étapes pour avoir leur météo.',
    },
    straightLines: 'Certaines portions sont des lignes droites, hors de tout chemin connu.',
    missing: {
      title: 'Balade introuvable',
      message: 'Elle a été supprimée, ou se trouve sur un autre appareil.',
    },
  },
});
