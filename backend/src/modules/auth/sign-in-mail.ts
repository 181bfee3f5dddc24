import { SIGN_IN_CODE_LIFETIME_MIN } from '@vadrouille/domain/accounts/limits';
import type { Locale } from '@vadrouille/domain/i18n/locale';

import type { Mail } from '../../infrastructure/mail/mailer';

/** The subject contains the code, so that a phone's notification shows it. */
const TEMPLATES: Record<Locale, (code: string) => { subject: string; paragraphs: string[] }> = {
  fr: (code) => ({
    subject: `${code} est votre code Vadrouille`,
    paragraphs: [
      'Bonjour,',
      'Voici votre code de connexion à Vadrouille\u00a0:',
      code,
      `Il est valable ${SIGN_IN_CODE_LIFETIME_MIN} minutes et ne sert qu’une fois. Ne le communiquez à personne.`,
      'Si vous n’avez pas demandé ce code, vous pouvez ignorer ce message.',
    ],
  }),
  en: (code) => ({
    subject: `${code} is your Vadrouille code`,
    paragraphs: [
      'Hello,',
      'Here is your code to sign in to Vadrouille:',
      code,
      `It is valid for ${SIGN_IN_CODE_LIFETIME_MIN} minutes and works once. Do not share it with anyone.`,
      'If you did not ask for this code, you can ignore this message.',
    ],
  }),
};

export function createSignInMail(to: string, code: string, locale: Locale): Mail {
  const { subject, paragraphs } = TEMPLATES[locale](code);
  return { to, subject, text: paragraphs.join('\n\n') };
}
