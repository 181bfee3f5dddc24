import { defineMessages } from '../defineMessages';

export const uploads = defineMessages({
  en: {
    title: 'Waiting to send',
    introduction: 'These are saved on this device and sent when the app is open and connected.',
    status: { sending: 'Sending…', waiting: 'Waiting to send', rejected: 'Not accepted' },
    queued: {
      connection: 'Saved. We’ll send it as soon as the connection allows.',
      server: 'Saved. Vadrouille can’t take it right now, so we’ll keep trying.',
      session: 'Your session has ended. Sign in again to send what’s saved on this device.',
    },
    rejectedNotice: 'One of your contributions wasn’t accepted.',
    rejectedCount_one: '{{count}} needs your attention',
    rejectedCount_other: '{{count}} need your attention',
    view: 'View',
    edit: 'Edit',
    discard: {
      action: 'Discard',
      title: 'Discard this contribution?',
      message: 'It will be deleted from this device, and we’ll stop trying to send it.',
      retractionMessage:
        'It will be deleted from this device. If it has already reached us, we’ll remove it as soon as you’re connected.',
      failed: '“{{subject}}” was already published and couldn’t be withdrawn.',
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
    status: { sending: 'Envoi en cours…', waiting: 'En attente d’envoi', rejected: 'Envoi refusé' },
    queued: {
      connection: 'Enregistré. L’envoi se fera dès que la connexion le permettra.',
      server: 'Enregistré. Vadrouille est indisponible\u00A0: l’envoi reprendra tout seul.',
      session: 'Votre session a expiré. Reconnectez-vous pour envoyer ce qui est en attente.',
    },
    rejectedNotice: 'Une de vos contributions a été refusée.',
    rejectedCount_one: '{{count}} envoi à vérifier',
    rejectedCount_other: '{{count}} envois à vérifier',
    view: 'Voir',
    edit: 'Modifier',
    discard: {
      action: 'Abandonner',
      title: 'Abandonner cette contribution\u00A0?',
      message: 'Elle sera supprimée de cet appareil, sans nouvelle tentative d’envoi.',
      retractionMessage:
        'Cette contribution sera supprimée de l’appareil. Si elle nous est déjà parvenue, nous la retirerons dès que la connexion le permettra.',
      failed:
        'Impossible de retirer «\u00A0{{subject}}\u00A0»\u00A0: cette contribution était déjà publiée.',
    },
    empty: {
      title: 'Tout est envoyé',
      message: 'Ce que vous partagez sans connexion attend ici le retour du réseau.',
    },
  },
});
