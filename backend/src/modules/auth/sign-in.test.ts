import { randomUUID } from 'node:crypto';

import { UNUSED_CODES_PER_IP } from '@vadrouille/domain/accounts/limits';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { dumpDatabase } from '../../../../test/dump-database';
import { createSignedInUser, insertUser } from '../../../../test/factories/user-factory';
import { startSmtpServer } from '../../../../test/smtp-server';
import { SmtpMailer } from '../../infrastructure/mail/smtp-mailer';
import { deleteExpiredCredentialsJob } from './auth.jobs';

const backend = await startFileBackend();
const { server, database, clock, mailer, logger, logLines } = backend;
const DAY_MIN = 1440;

let email: string;
beforeEach(async () => {
  email = `${randomUUID()}@example.org`;
  clock.setNow('2027-05-01T12:00:00Z');
  await database.deleteFrom('rateLimits').execute();
});

const advanceMinutes = (count) => clock.setNow(new Date(clock.getNow().getTime() + count * 60_000));
const sendPostRequest = (url, payload, options = {}) =>
  server.inject({ method: 'POST', url, payload, ...options });
const verifyCode = (code, options?) => sendPostRequest('/auth/verify', { email, code }, options);
const createWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const getCodeError = (response) => response.json().error.fields?.code ?? response.statusCode;
const createHeaders = ({ token }) => ({ authorization: `Bearer ${token}` });
const getSessionStatus = async (session) =>
  (await server.inject({ url: '/me', headers: createHeaders(session) })).statusCode;

async function requestCode() {
  expect((await sendPostRequest('/auth/request', { email })).statusCode).toBe(204);
  return mailer.findSignInCode(email);
}

async function submitIncorrectCodes(code, guessCount) {
  const guesses = Array.from({ length: guessCount }, (_, index) =>
    verifyCode(createWrongCode(code), { remoteAddress: `192.0.2.${index}` }),
  );
  return (await Promise.all(guesses)).map(getCodeError);
}

describe('over SMTP', () => {
  async function connectSmtpServer(options) {
    const smtpServer = await startSmtpServer(options);
    const smtpMailer = new SmtpMailer(smtpServer.url, 'Vadrouille <app@example.org>');
    const spy = vi
      .spyOn(mailer, 'sendMail')
      .mockImplementation((mail) => smtpMailer.sendMail(mail));
    onTestFinished(() => spy.mockRestore());
    return smtpServer;
  }

  it.each([
    ['fr', /^Subject: (\d{6}) est votre code/m],
    ['en', /^Subject: (\d{6}) is your Vadrouille code/m],
  ])('creates an account from a code mailed in %s', async (locale, subjectPattern) => {
    const { messages } = await connectSmtpServer();

    await sendPostRequest('/auth/request', { email, locale });
    const session = (await verifyCode(subjectPattern.exec(messages[0])[1])).json();

    expect(messages[0]).toContain(`To: ${email}`);
    expect(session.user).toMatchObject({ locale, role: 'explorer', isProfileComplete: false });
    expect(await getSessionStatus(session)).toBe(200);
  });

  it('returns 503 during an outage, keeping the previous code and the request quota', async () => {
    const code = await requestCode();
    await (await connectSmtpServer()).close();

    for (let requestIndex = 0; requestIndex < 6; requestIndex++) {
      expect((await sendPostRequest('/auth/request', { email })).statusCode).toBe(503);
    }
    expect((await verifyCode(code)).statusCode).toBe(200);
  });

  it.each([
    ['5.1.1', 422],
    ['5.7.1', 503],
  ])('maps the SMTP error %s to %i, and logs no address', async (enhancedCode, expectedStatus) => {
    const rejection = Object.assign(new Error(`${enhancedCode} <${email}>`), { responseCode: 550 });
    await connectSmtpServer({ onRcptTo: (_address, _session, done) => done(rejection) });

    expect((await sendPostRequest('/auth/request', { email })).statusCode).toBe(expectedStatus);
    expect(logLines.join()).not.toContain(email);
  });
});

describe('a code request', () => {
  it("gets the same reply for a known address, and defaults to the account's language", async () => {
    const user = await insertUser(database, { locale: 'en' });

    for (const address of [email, user.email]) {
      const response = await sendPostRequest('/auth/request', { email: address });
      expect(response).toMatchObject({ statusCode: 204, body: '' });
    }
    expect(mailer.sentMails.at(-1).subject).toContain('is your');
  });

  it.each(['', 'a@b', 'a@b.fr, c@d.fr', 'a@b.fr\r\nBcc: c@d.fr', `${'a'.repeat(255)}@b.fr`, 7])(
    'rejects the address %#',
    async (address) => {
      expect((await sendPostRequest('/auth/request', { email: address })).statusCode).toBe(422);
    },
  );

  it('shares one account and one limit of 5 an hour between letter cases', async () => {
    const user = await insertUser(database, { email });
    for (let requestIndex = 0; requestIndex < 5; requestIndex++) {
      await sendPostRequest('/auth/request', { email: ` ${email.toUpperCase()}` });
      advanceMinutes(1);
    }

    expect((await verifyCode(mailer.findSignInCode(email))).json().user.id).toBe(user.id);
    expect(await sendPostRequest('/auth/request', { email })).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': String(55 * 60) },
    });
    advanceMinutes(55);
    await requestCode();
    expect((await sendPostRequest('/auth/request', { email })).statusCode).toBe(429);
  });

  it('is limited per IPv6 network, ignoring an untrusted X-Forwarded-For', async () => {
    const requestFrom = async (remoteAddress) => {
      const options = { remoteAddress, headers: { 'x-forwarded-for': randomUUID() } };
      return (await sendPostRequest('/auth/request', { email: randomUUID() + email }, options))
        .statusCode;
    };
    await Promise.all(
      Array.from({ length: UNUSED_CODES_PER_IP }, (_, index) => requestFrom(`2001:db8::${index}`)),
    );

    expect(await requestFrom('2001:db8::ffff')).toBe(429);
    expect(await requestFrom('2001:db8:0:1::1')).toBe(204);
  });
});

describe('a code', () => {
  it('works once, also when pasted with spaces and sent in parallel', async () => {
    const pastedCode = (await requestCode()).replace(/.../, ' $& ');

    const responses = await Promise.all([verifyCode(pastedCode), verifyCode(pastedCode)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 422]);
  });

  it.each([
    [9.9, 200],
    [10, 422],
  ])('used after %d minutes returns %i', async (ageMin, expectedStatus) => {
    const code = await requestCode();
    advanceMinutes(ageMin);
    expect((await verifyCode(code)).statusCode).toBe(expectedStatus);
  });

  it('works at the fifth attempt', async () => {
    const code = await requestCode();
    await submitIncorrectCodes(code, 4);
    expect((await verifyCode(code)).statusCode).toBe(200);
  });

  it('is compared with only 5 of 20 parallel guesses', async () => {
    const code = await requestCode();

    const rejections = await submitIncorrectCodes(code, 20);

    // The fifth wrong guess already reports that the code is invalidated.
    expect(rejections.filter((rejection) => rejection === 'wrong_code')).toHaveLength(4);
    expect(getCodeError(await verifyCode(code))).toBe('expired_code');
    expect((await verifyCode(await requestCode())).statusCode).toBe(200);
  });

  it('is rejected with 429 for an hour after 10 failed attempts on its address', async () => {
    await submitIncorrectCodes(await requestCode(), 5);
    await submitIncorrectCodes(await requestCode(), 5);

    expect((await verifyCode(await requestCode())).statusCode).toBe(429);
    advanceMinutes(60);
    expect((await verifyCode(await requestCode())).statusCode).toBe(200);
  });
});

describe('a session', () => {
  it('ends at sign-out, leaving the other sessions of its user', async () => {
    const phoneSession = (await verifyCode(await requestCode())).json();
    const laptopSession = (await verifyCode(await requestCode())).json();

    await sendPostRequest('/auth/sign-out', undefined, { headers: createHeaders(phoneSession) });

    expect(await getSessionStatus(phoneSession)).toBe(401);
    expect(await getSessionStatus(laptopSession)).toBe(200);
  });

  it('expires after 90 idle days, and is then deleted with expired codes and counters', async () => {
    const user = await createSignedInUser(backend);
    await requestCode();
    const statuses = [];
    for (const idleDays of [89, 89, 90]) {
      advanceMinutes(idleDays * DAY_MIN);
      statuses.push(await getSessionStatus(user));
    }
    await deleteExpiredCredentialsJob.run(backend);

    expect(statuses).toEqual([200, 200, 401]);
    for (const table of ['sessions', 'signInCodes', 'rateLimits']) {
      expect(await database.selectFrom(table).selectAll().execute()).toEqual([]);
    }
  });
});

it('keeps codes and tokens out of the database, and addresses and positions out of logs', async () => {
  const code = await requestCode();
  const codePattern = new RegExp(`(?<!"pid":)\\b${code}\\b`);
  expect(await dumpDatabase(database)).not.toMatch(codePattern);
  const { token } = (await verifyCode(code)).json();
  await server.inject({ url: '/towns?q=6.12345,45.54321', headers: createHeaders({ token }) });
  const logError = (error) => logger.error({ err: error }, 'Query failed');
  await insertUser(database, { email }).catch(logError);
  await sql`SELECT ${'45.54321'}::integer`.execute(database).catch(logError);

  const log = logLines.join();
  expect(await dumpDatabase(database)).not.toContain(token);
  expect(log).toMatch(/23505.*22P02/s);
  for (const secret of [codePattern, token, email, '45.54321']) expect(log).not.toMatch(secret);
});
