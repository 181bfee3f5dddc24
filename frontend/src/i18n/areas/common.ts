import { defineMessages } from '../defineMessages';

export const common = defineMessages({
  en: {
    appName: 'Vadrouille',
    actions: {
      back: 'Back',
      cancel: 'Cancel',
      close: 'Close',
      delete: 'Delete',
      openSettings: 'Open settings',
      retry: 'Try again',
      save: 'Save',
      undo: 'Undo',
    },
    tabs: { explore: 'Explore', map: 'Map', plan: 'Plan', profile: 'Profile' },
    category: {
      beach: 'Beach',
      waterfall: 'Waterfall',
      castle: 'Castle',
      museum: 'Museum',
      trail: 'Hike',
      village: 'Village',
      cave: 'Cave',
      lake: 'Lake',
      panorama: 'Panorama',
      viewpoint: 'Viewpoint',
      market: 'Market',
      monument: 'Monument',
      natural_site: 'Natural site',
    },
    categoryPlural: {
      beach: 'Beaches',
      waterfall: 'Waterfalls',
      castle: 'Castles',
      museum: 'Museums',
      trail: 'Hikes',
      village: 'Villages',
      cave: 'Caves',
      lake: 'Lakes',
      panorama: 'Panoramas',
      viewpoint: 'Viewpoints',
      market: 'Markets',
      monument: 'Monuments',
      natural_site: 'Natural sites',
    },
    loading: 'Loading',
    offlineBanner: 'Offline. Your plans are still available.',
    errors: {
      connection: {
        title: 'No connection',
        message: 'We can’t reach Vadrouille. Check your connection, then try again.',
      },
      server: {
        title: 'That didn’t load',
        message: 'Something went wrong on our side. Please try again in a moment.',
      },
      crash: {
        title: 'Something went wrong',
        message: 'This screen ran into a problem. What you saved on this device is safe.',
      },
    },
    notFound: {
      title: 'Off the trail',
      message: 'This page doesn’t exist. The link may be old or incomplete.',
      action: 'Explore places',
    },
    storage: {
      saveFailed: 'Your changes couldn’t be saved on this device. Check that it has free space.',
      readFailed: 'Your saved data couldn’t be opened. Changes won’t be saved until it is.',
      invalidData: 'Some saved data was damaged and couldn’t be opened. A copy has been kept.',
      newerVersion:
        'Your saved data comes from a newer Vadrouille. Update the app to open it and save changes.',
    },
    siteSettings: {
      title: 'Change this in your browser',
      message:
        'Select the icon to the left of the address bar, open this site’s settings and allow the permission. Then reload the page.',
      action: 'Reload',
    },
  },
  fr: {
    appName: 'Vadrouille',
    actions: {
      back: 'Retour',
      cancel: 'Annuler',
      close: 'Fermer',
      delete: 'Supprimer',
      openSettings: 'Ouvrir les réglages',
      retry: 'Réessayer',
      save: 'Enregistrer',
      undo: 'Annuler',
    },
    tabs: { explore: 'Explorer', map: 'Carte', plan: 'Préparer', profile: 'Profil' },
    category: {
      beach: 'Plage',
      waterfall: 'Cascade',
      castle: 'Château',
      museum: 'Musée',
      trail: 'Randonnée',
      village: 'Village',
      cave: 'Grotte',
      lake: 'Lac',
      panorama: 'Panorama',
      viewpoint: 'Point de vue',
      market: 'Marché',
      monument: 'Monument',
      natural_site: 'Site naturel',
    },
    categoryPlural: {
      beach: 'Plages',
      waterfall: 'Cascades',
      castle: 'Châteaux',
      museum: 'Musées',
      trail: 'Randonnées',
      village: 'Villages',
      cave: 'Grottes',
      lake: 'Lacs',
      panorama: 'Panoramas',
      viewpoint: 'Points de vue',
      market: 'Marchés',
      monument: 'Monuments',
      natural_site: 'Sites naturels',
    },
    loading: 'Chargement',
    offlineBanner: 'Hors ligne. Vos listes restent disponibles.',
    errors: {
      connection: {
        title: 'Pas de connexion',
        message: 'Impossible de joindre Vadrouille. Vérifiez votre connexion, puis réessayez.',
      },
      server: {
        title: 'Chargement impossible',
        message: 'Un problème est survenu de notre côté. Réessayez dans un instant.',
      },
      crash: {
        title: 'Un problème est survenu',
        message: 'Cet écran a rencontré une erreur. Vos données sur cet appareil sont intactes.',
      },
    },
    notFound: {
      title: 'Hors sentier',
      message: 'Cette page n’existe pas. Le lien est peut-être ancien ou incomplet.',
      action: 'Explorer les lieux',
    },
    storage: {
      saveFailed:
        'Vos modifications n’ont pas pu être enregistrées. Vérifiez l’espace libre de cet appareil.',
      readFailed:
        'Impossible d’ouvrir vos données. En attendant, vos modifications ne sont pas enregistrées.',
      invalidData: 'Des données abîmées n’ont pas pu être ouvertes. Une copie a été conservée.',
      newerVersion:
        'Vos données viennent d’une version plus récente. Mettez Vadrouille à jour pour les ouvrir et les modifier.',
    },
    siteSettings: {
      title: 'À régler dans votre navigateur',
      message:
        'Touchez l’icône à gauche de la barre d’adresse, ouvrez les paramètres de ce site et accordez l’autorisation. Rechargez ensuite la page.',
      action: 'Recharger',
    },
  },
});
