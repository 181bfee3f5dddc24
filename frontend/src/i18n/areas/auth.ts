import { defineMessages } from '../defineMessages';

export const auth = defineMessages({
  en: {
    signIn: 'Sign in',
    required: {
      title: 'Sign in to continue',
      message: 'This page needs an account. All it takes is your email address.',
    },
    forbidden: {
      title: 'For moderators only',
      message: 'Your account can’t open this page. Go back to keep exploring.',
    },
    email: {
      title: 'Join the explorers',
      message:
        'Share places, photos and reviews. No password: we email you a code, and create your account if you’re new.',
      label: 'Email address',
      invalid: 'Enter an address such as name@example.org.',
      submit: 'Email me a code',
      enterCode: 'I already have a code',
      note: 'Other explorers never see your address.',
    },
    code: {
      title: 'Check your inbox',
      message: 'We sent a code to {{email}}. It works for {{lifetimeMin}} minutes.',
      label: '{{length}}-digit code',
      incomplete: 'Enter the {{length}} digits of the code.',
      submit: 'Confirm',
      note: 'Nothing yet? Look in your spam folder.',
      resend: 'Send a new code',
      resendDelay: 'Send a new code in {{delayS}}\u00A0s',
      resent: 'A new code is on its way. The previous one no longer works.',
      changeEmail: 'Use another address',
    },
    displayName: { label: 'Display name', note: 'Shown with your places, photos and reviews.' },
    onboarding: {
      title: 'Welcome to Vadrouille',
      message: 'One last step: what should other explorers call you?',
      acceptTerms: 'I accept the terms of use',
      termsRequired: 'Accept the terms to continue.',
      submit: 'Start exploring',
    },
  },
  fr: {
    signIn: 'Se connecter',
    required: {
      title: 'Connectez-vous pour continuer',
      message: 'Cette page nécessite un compte. Votre adresse e-mail suffit.',
    },
    forbidden: {
      title: 'Réservé à la modération',
      message: 'Votre compte n’a pas accès à cette page. Revenez en arrière pour continuer.',
    },
    email: {
      title: 'Rejoignez la communauté',
      message:
        'Partagez lieux, photos et avis. Pas de mot de passe\u00A0: vous recevez un code par e-mail, et votre compte est créé si besoin.',
      label: 'Adresse e-mail',
      invalid: 'Saisissez une adresse comme nom@example.org.',
      submit: 'Recevoir un code',
      enterCode: 'J’ai déjà un code',
      note: 'Les autres membres ne voient jamais votre adresse.',
    },
    code: {
      title: 'Consultez vos e-mails',
      message: 'Nous avons envoyé un code à {{email}}. Il est valable {{lifetimeMin}} minutes.',
      label: 'Code à {{length}} chiffres',
      incomplete: 'Saisissez les {{length}} chiffres du code.',
      submit: 'Valider',
      note: 'Rien reçu\u00A0? Regardez dans vos courriers indésirables.',
      resend: 'Renvoyer un code',
      resendDelay: 'Renvoyer un code dans {{delayS}}\u00A0s',
      resent: 'Un nouveau code arrive. Le précédent n’est plus valable.',
      changeEmail: 'Changer d’adresse',
    },
    displayName: { label: 'Nom public', note: 'Il accompagne vos lieux, vos photos et vos avis.' },
    onboarding: {
      title: 'Bienvenue sur Vadrouille',
      message: 'Dernière étape\u00A0: sous quel nom souhaitez-vous apparaître\u00A0?',
      acceptTerms: 'J’accepte les conditions d’utilisation',
      termsRequired: 'Acceptez les conditions pour continuer.',
      submit: 'C’est parti',
    },
  },
});
