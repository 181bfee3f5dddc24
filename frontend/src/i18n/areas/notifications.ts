import { defineMessages } from '../defineMessages';

export const notifications = defineMessages({
  en: {
    title: 'Notifications',
    unread: 'Unread',
    unreadCount_one: '{{count, number}} unread',
    unreadCount_other: '{{count, number}} unread',
    markAllRead: 'Mark all as read',
    dismissAlert: 'Dismiss the alert',
    saveFailed: 'The change was not saved. Check your connection and try again.',
    empty: {
      title: 'No notifications yet',
      message:
        'News of your contributions appears here, and so do nearby dangers if you turn on alerts.',
    },
    danger: 'Danger reported near you',
    submission: {
      approve: 'Your place is published',
      reject: 'Your place was not accepted',
      review: 'A moderator will check your place',
    },
    moderation: {
      approve: 'A moderator approved your contribution',
      reject: 'A moderator rejected your contribution',
      edit: 'A moderator edited your contribution',
      restore: 'A moderation decision was reversed',
      suspend: 'Your account is suspended',
      resolve: 'A moderator marked your danger report as resolved',
      hide: 'See the details',
      details: 'See the decision',
    },
    hidden: {
      photo: 'Your photo was hidden after several flags',
      review: 'Your review was hidden after several flags',
      reply: 'Your reply was hidden after several flags',
    },
    reply: 'New reply to your review',
    followUp: 'New reply in a conversation you joined',
    challenge: { won: 'You won the photo challenge!', closed: 'The challenge results are in' },
    kinds: {
      danger: {
        label: 'Danger alerts',
        description:
          'Dangers reported within {{radius}} of you. We use only your latest approximate position, for 24 hours.',
      },
      submission: {
        label: 'My submissions',
        description: 'When a place you shared has been checked.',
      },
      moderation: {
        label: 'Moderation decisions',
        description: 'About your contributions or your account.',
      },
      reply: {
        label: 'Replies',
        description: 'When an explorer replies to your review, or after your reply.',
      },
      challenge: {
        label: 'Challenge results',
        description: 'When a photo challenge you entered ends.',
      },
    },
    settings: {
      title: 'Notification settings',
      alertsOn: 'Danger alerts are on',
      alertsOff: 'Danger alerts are off',
      safety: 'Safety',
      activity: 'My activity',
      allow: 'Allow',
      needsLocation: 'Without your position, we cannot tell which dangers are near you.',
      needsPermission: 'Allow notifications to see them outside the app too.',
      delayTitle: 'Alerts can be late',
      delayPhone:
        'They arrive at once while the app is open and online. When it is closed, your phone checks only now and then: they can be hours late, or wait until you open it.',
      delayWeb:
        'They arrive at once while Vadrouille is open in a tab and online. When it is closed, they wait for your next visit.',
    },
  },
  fr: {
    title: 'Notifications',
    unread: 'Non lue',
    unreadCount_one: '{{count, number}} non lue',
    unreadCount_other: '{{count, number}} non lues',
    markAllRead: 'Tout marquer comme lu',
    dismissAlert: 'Fermer l’alerte',
    saveFailed: 'La modification n’a pas été enregistrée. Vérifiez votre connexion et réessayez.',
    empty: {
      title: 'Aucune notification',
      message:
        'Retrouvez ici les nouvelles de vos contributions, et les dangers proches si vous activez les alertes.',
    },
    danger: 'Danger signalé près de vous',
    submission: {
      approve: 'Votre lieu est publié',
      reject: 'Votre lieu n’a pas été retenu',
      review: 'La modération va examiner votre lieu',
    },
    moderation: {
      approve: 'La modération a validé votre contribution',
      reject: 'La modération a refusé votre contribution',
      edit: 'La modération a modifié votre contribution',
      restore: 'Une décision de modération a été annulée',
      suspend: 'Votre compte est suspendu',
      resolve: 'La modération a marqué comme résolu le danger que vous aviez signalé',
      hide: 'Voir le détail',
      details: 'Voir la décision',
    },
    hidden: {
      photo: 'Votre photo a été masquée après plusieurs signalements',
      review: 'Votre avis a été masqué après plusieurs signalements',
      reply: 'Votre réponse a été masquée après plusieurs signalements',
    },
    reply: 'Nouvelle réponse à votre avis',
    followUp: 'Nouvelle réponse dans une de vos discussions',
    challenge: {
      won: 'Vous avez gagné le défi photo\u00A0!',
      closed: 'Les résultats du défi sont là',
    },
    kinds: {
      danger: {
        label: 'Alertes de danger',
        description:
          'Les dangers signalés à moins de {{radius}}. Nous n’utilisons que votre dernière position approximative, pendant 24\u00A0heures.',
      },
      submission: {
        label: 'Mes propositions',
        description: 'Quand un lieu que vous avez partagé a été vérifié.',
      },
      moderation: {
        label: 'Décisions de modération',
        description: 'Au sujet de vos contributions ou de votre compte.',
      },
      reply: {
        label: 'Réponses',
        description: 'Quand un membre répond à votre avis, ou à la suite de votre réponse.',
      },
      challenge: {
        label: 'Résultats des défis',
        description: 'À la fin d’un défi photo auquel vous participez.',
      },
    },
    settings: {
      title: 'Réglages des notifications',
      alertsOn: 'Alertes de danger activées',
      alertsOff: 'Alertes de danger désactivées',
      safety: 'Sécurité',
      activity: 'Mon activité',
      allow: 'Autoriser',
      needsLocation: 'Sans votre position, impossible de savoir quels dangers sont proches.',
      needsPermission: 'Autorisez les notifications pour les voir aussi hors de l’application.',
      delayTitle: 'Les alertes peuvent tarder',
      delayPhone:
        'Elles sont immédiates quand l’application est ouverte et connectée. Sinon, votre téléphone ne les relève que de temps en temps\u00A0: elles peuvent avoir des heures de retard, ou attendre que vous l’ouvriez.',
      delayWeb:
        'Elles sont immédiates quand Vadrouille est ouvert dans un onglet connecté. Sinon, elles attendent votre prochaine visite.',
    },
  },
});
