import { SENTENCE_BOUNDARY } from './sentences';

/** Replaces a contact, whose full stops would be read as the ends of sentences. */
const CONTACT_MARK = '\uFFFC';

/** A French or international telephone number, with any usual separator. */
const PHONE_NUMBER =
  /(?<![\d,])(?:(?:\+|00) ?\d{2,3}[ .]?(?:\(0\))?[ .]?\d|0[1-9])(?:[ .\u00A0\u202F/-]{0,2}\d){8}(?!\d)/gu;

const EMAIL_ADDRESS =
  /(?<![\p{L}\d._%+-])[\p{L}\d._%+-]+ ?(?:@|[[(]at[\])]) ?[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/gu;

function hasContact(text: string): boolean {
  return text.search(PHONE_NUMBER) >= 0 || text.search(EMAIL_ADDRESS) >= 0;
}

/** Removes each telephone number and email address, and keeps the rest of `name`. */
export function removeNameContacts(name: string): string {
  return name.replace(PHONE_NUMBER, '').replace(EMAIL_ADDRESS, '');
}

/** Removes each sentence or line that has a telephone number or an email address. */
export function removeContacts(text: string): string {
  if (!hasContact(text)) return text;
  return text
    .replace(PHONE_NUMBER, CONTACT_MARK)
    .replace(EMAIL_ADDRESS, CONTACT_MARK)
    .split('\n')
    .map((line) =>
      line
        .split(SENTENCE_BOUNDARY)
        .filter((sentence) => !sentence.includes(CONTACT_MARK))
        .join(' '),
    )
    .join('\n')
    .trim();
}
