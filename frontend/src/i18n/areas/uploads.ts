import { defineMessages } from '../defineMessages';

export const uploads = defineMessages({
  en: {
    title: 'Waiting to send',
    introduction: 'These are saved on this device and sent when the app is open and connected.',
    status: { sending: 'Sending…', waiting: 'Waiting to send', refused: 'Not accepted' },
    queuedNotice: 'Saved. We’ll send it as soon as the connection allows.',
    refusedNotice: 'One of your contributions wasn’t accepted.',
    refusedCount_one: '{{count}} needs your attention',
    refusedCount_other: '{{count}} need your attention',
    view: 'View',
    edit: 'Edit',
    discard: {
      action: 'Discard',
      title: 'Discard this contribution?',
      message: 'It will be deleted from this device and won’t be sent.',
    },
    empty: {
      title: 'Everything is sent',
      message: 'Whatever you share without a connection waits here until you’re back online.',
    },
  },
  fr: {
    title: 'Envois en attente',
    introduction:
      'Ces contributions sont enregistrées sur cet appareil et partent dès que l’application est ouverte et connectée.',
    status: { sending: 'Envoi en cours…', waiting: 'En attente d’envoi', refused: 'Envoi refusé' },
    queuedNotice: 'Enregistré. L’envoi se fera dès que la connexion le permettra.',
    refusedNotice: 'Une de vos contributions a été refusée.',
    refusedCount_one: '{{count}} envoi à vérifier',
    refusedCount_other: '{{count}} envois à vérifier',
    view: 'Voir',
    edit: 'Modifier',
    discard: {
      action: 'Abandonner',
      title: 'Abandonner cette contribution\u00A0?',
      message: 'Elle sera supprimée de cet appareil sans être envoyée.',
    },
    empty: {
      title: 'Tout est envoyé',
      message: 'Ce que vous partagez sans connexion attend ici le retour du réseau.',
    },
  },
});
