import { defineMessages } from '../defineMessages';

export const backup = defineMessages({
  en: {
    title: 'Backup',
    description:
      'One file holds your walks, favourites, checklists and road trips. Keep it safe, or restore it on a new phone.',
    details:
      'Restoring deletes nothing and makes no duplicates. Anyone who has the file can see where you have walked.',
    export: 'Create a backup',
    restore: 'Restore a backup',
    progress: 'Progress',
    exported: 'Keep the file somewhere other than this device.',
    omitted: 'The backup leaves out these walks, which couldn’t be read: {{names}}.',
    exportFailed: 'The backup couldn’t be created. Free up some space, then try again.',
    restoreFailed:
      'The restore couldn’t be finished. Check that the file is on this device and that there is free space, then restore it again.',
    unchanged: 'Nothing was changed',
    errors: {
      foreign:
        'This file isn’t a Vadrouille backup. Choose the one named “vadrouille-…jsonl”, as the app created it.',
      truncated: 'This backup is incomplete. Copy or download the file again.',
      damaged: 'This backup has been damaged or edited. Use the original, or create a new one.',
      newer:
        'This backup comes from a newer version of Vadrouille. Update the app, then try again.',
      oversized: 'This file is too large to be a Vadrouille backup.',
    },
    result: {
      restored: 'Restored: {{items}}.',
      present: 'Already on this device, and kept as they are: {{items}}.',
      overLimit:
        'No room for: {{items}}. Delete some that you no longer need, then restore the file again.',
      empty: 'This backup is empty.',
    },
    counts: {
      walks_one: '{{count}} walk',
      walks_other: '{{count}} walks',
      favorites_one: '{{count}} favourite',
      favorites_other: '{{count}} favourites',
      checklists_one: '{{count}} checklist',
      checklists_other: '{{count}} checklists',
      trips_one: '{{count}} road trip',
      trips_other: '{{count}} road trips',
    },
  },
  fr: {
    title: 'Sauvegarde',
    description:
      'Un seul fichier réunit vos balades, favoris, listes et road trips. Gardez-le en lieu sûr, ou restaurez-le sur un nouveau téléphone.',
    details:
      'La restauration ne supprime rien et ne crée aucun doublon. Toute personne qui a ce fichier peut voir vos parcours.',
    export: 'Créer une sauvegarde',
    restore: 'Restaurer une sauvegarde',
    progress: 'Avancement',
    exported: 'Gardez le fichier ailleurs que sur cet appareil.',
    omitted: 'Ces balades, illisibles, ne sont pas dans la sauvegarde\u00A0: {{names}}.',
    exportFailed: 'Impossible de créer la sauvegarde. Libérez de l’espace, puis réessayez.',
    restoreFailed:
      'La restauration n’a pas pu se terminer. Vérifiez que le fichier est sur cet appareil et qu’il reste de l’espace, puis recommencez.',
    unchanged: 'Rien n’a été modifié',
    errors: {
      foreign:
        'Ce fichier n’est pas une sauvegarde Vadrouille. Choisissez celui nommé «\u00A0vadrouille-…jsonl\u00A0», tel que l’application l’a créé.',
      truncated: 'Cette sauvegarde est incomplète. Copiez ou téléchargez de nouveau le fichier.',
      damaged:
        'Cette sauvegarde a été abîmée ou modifiée. Utilisez l’original, ou créez-en une nouvelle.',
      newer:
        'Cette sauvegarde vient d’une version plus récente de Vadrouille. Mettez l’application à jour, puis réessayez.',
      oversized: 'Ce fichier est trop volumineux pour être une sauvegarde Vadrouille.',
    },
    result: {
      restored: 'Éléments restaurés\u00A0: {{items}}.',
      present: 'Déjà sur cet appareil, sans changement\u00A0: {{items}}.',
      overLimit:
        'Plus de place pour\u00A0: {{items}}. Supprimez ce qui ne vous sert plus, puis restaurez de nouveau le fichier.',
      empty: 'Cette sauvegarde est vide.',
    },
    counts: {
      walks_one: '{{count}} balade',
      walks_other: '{{count}} balades',
      favorites_one: '{{count}} favori',
      favorites_other: '{{count}} favoris',
      checklists_one: '{{count}} liste',
      checklists_other: '{{count}} listes',
      trips_one: '{{count}} road trip',
      trips_other: '{{count}} road trips',
    },
  },
});
