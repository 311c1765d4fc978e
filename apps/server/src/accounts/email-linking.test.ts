import { MINUTE_MS } from '@pressure-log/core/time';
import countBy from 'lodash/countBy.js';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startSmtpServer } from '../../../../test/mocks/smtp-server';
import { dumpAllRows } from '../../../../test/support/database-backup';
import { startTestServer } from '../../../../test/support/server';
import { readEmailCode } from '../../../../test/support/simulated-phone';
import { EmailCodeService } from './email-codes';
import { createSmtpMailer } from './smtp-mailer';

let server, smtpServer;
beforeAll(async () => {
  [server, smtpServer] = await Promise.all([startTestServer(), startSmtpServer()]);
});
afterAll(() => Promise.all([server.close(), smtpServer.close()]));

const createWrongCode = (code) => (code === '00000000' ? '11111111' : '00000000');

async function createUser(email = `${crypto.randomUUID()}@example.com`) {
  const { accessToken, accountId } = await server.createAccount();
  const user = {
    email,
    accountId,
    requestCode: () => server.sendRequest('POST', '/account/email-code', { accessToken, body: { email } }),
    receiveCode: () => user.requestCode().then(() => readEmailCode(server, email)),
    async submitCode(code, fields = {}) {
      const { body } = await server.sendRequest('PUT', '/account/email', {
        accessToken,
        body: { email, code, ...fields },
      });
      return body.status ?? body.code;
    },
    readAccount: async () => (await server.sendRequest('POST', '/sync', { accessToken, body: {} })).body.account,
  };
  return user;
}

async function createLinkedUser() {
  const user = await createUser();
  await user.submitCode(await user.receiveCode());
  return user;
}

describe('email codes', () => {
  it('links an address despite its case and spaces, and accepts the code once', async () => {
    const user = await createUser();
    const code = await user.receiveCode();
    expect((await dumpAllRows(server)).join()).not.toMatch(new RegExp(`"${code}"|${user.email}`));
    expect(await user.submitCode(code.replace(/\d{4}/g, ' $& '), { email: ` ${user.email.toUpperCase()} ` })).toBe(
      'linked',
    );
    expect((await user.readAccount()).email).toBe(user.email);
    expect(await (await createUser(user.email)).submitCode(code)).toBe('code_expired');
  });

  it('leaves the account anonymous after a wrong or expired code', async () => {
    const user = await createUser();
    const code = await user.receiveCode();
    expect(await user.submitCode(createWrongCode(code))).toBe('code_incorrect');
    server.clock.setTime(server.clock.getTime() + 10 * MINUTE_MS);
    expect(await user.submitCode(code)).toBe('code_expired');
    expect((await user.readAccount()).email).toBeNull();
  });

  it('spends 5 attempts on 50 concurrent guesses, and keeps the hourly limit across a resend', async () => {
    const user = await createUser();
    const guessConcurrently = async (code) =>
      countBy(await Promise.all(Array.from({ length: 50 }, () => user.submitCode(createWrongCode(code)))));
    const firstCode = await user.receiveCode();
    expect(await guessConcurrently(firstCode)).toEqual({ code_incorrect: 5, code_expired: 45 });
    expect(await user.submitCode(firstCode)).toBe('code_expired');

    const secondCode = await (await createUser(user.email)).receiveCode();
    expect(await guessConcurrently(secondCode)).toEqual({ code_incorrect: 5, email_limit_exceeded: 45 });
    await server.recurringTasks.find(({ name }) => name === 'remove-expired-codes').run();
    expect(await user.requestCode()).toMatchObject({ status: 429, headers: { 'retry-after': expect.any(String) } });
    expect(await user.submitCode(secondCode)).toBe('email_limit_exceeded');

    await server.database.$client.query("update email_codes set window_ends_at = window_ends_at - interval '1 hour'");
    expect(await user.submitCode(await user.receiveCode())).toBe('linked');
  });

  it('sends an address 5 codes an hour, and keeps the last one valid', async () => {
    const user = await createUser();
    const statuses = [];
    for (let index = 0; index < 6; index++) statuses.push((await user.requestCode()).status);
    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
    expect(await user.submitCode(await readEmailCode(server, user.email))).toBe('linked');
  });

  it('answers alike for addresses with and without an account until the code is right', async () => {
    const results = [];
    for (const user of [await createUser((await createLinkedUser()).email), await createUser()]) {
      const resultWithoutCode = await user.submitCode('00000000');
      const { status, body } = await user.requestCode();
      const wrongCode = createWrongCode(await readEmailCode(server, user.email));
      results.push([resultWithoutCode, status, body, await user.submitCode(wrongCode)]);
    }
    expect(results[0]).toEqual(results[1]);
  });
});

describe('merging', () => {
  it('asks first, then resolves the merged token to the surviving account and keeps Pro', async () => {
    const owner = await createLinkedUser();
    const user = await createUser(owner.email);
    await server.requestJson('PUT', `/dev/accounts/${user.accountId}/entitlement`, {
      body: { proExpiresAt: '2999-01-01T00:00:00Z' },
    });
    const code = await user.receiveCode();
    expect(await user.submitCode(code)).toBe('confirmationRequired');
    expect(await user.readAccount()).toMatchObject({ id: user.accountId, email: null });
    expect(await user.submitCode(code, { isMergeConfirmed: true })).toBe('linked');
    expect(await user.readAccount()).toMatchObject({ id: owner.accountId, isPro: true });
    expect((await dumpAllRows(server)).join()).not.toContain(user.accountId);
  });

  it('lets a linked account change to a free address, but not merge into another account', async () => {
    const [user, owner, { email, receiveCode }] = await Promise.all([
      createLinkedUser(),
      createLinkedUser(),
      createUser(),
    ]);
    expect(await user.submitCode(await owner.receiveCode(), { email: owner.email, isMergeConfirmed: true })).toBe(
      'email_in_use',
    );
    expect(await user.submitCode(await receiveCode(), { email })).toBe('linked');
    expect(await user.readAccount()).toMatchObject({ id: user.accountId, email });
  });
});

describe('the deletion page', () => {
  async function submitForm(fields, headers = {}) {
    const { status, body } = await server.sendRequest('POST', '/delete-account', {
      body: new URLSearchParams(fields).toString(),
      headers: { 'content-type': 'application/x-www-form-urlencoded', ...headers },
    });
    return [status, body.toString()];
  }

  it('deletes an account with a deletion code, and not with a sign-in code', async () => {
    const { email, receiveCode, readAccount } = await createLinkedUser();
    expect(await submitForm({ email, code: await receiveCode() })).toEqual([400, expect.stringContaining('not right')]);
    expect(await readAccount()).toMatchObject({ email });
    await submitForm({ email });
    const code = await readEmailCode(server, email);
    expect(await submitForm({ email, code })).toEqual([200, expect.stringContaining('have been deleted')]);
    expect(await readAccount()).toBeUndefined();
  });

  it('returns a mistyped address as text, in the language of the browser', async () => {
    const [status, html] = await submitForm({ email: '"Ada" <ada@example.com>' }, { 'accept-language': 'ja-JP,en' });
    expect(status).toBe(400);
    expect(html).toContain('<html lang="ja">');
    expect(html).toContain('value="&quot;Ada&quot; &lt;ada@example.com&gt;"');
  });
});

describe('SMTP', () => {
  function sendCode(environment, email, language = 'en') {
    const mailer = createSmtpMailer({ environment, logger: server.dependencies.logger });
    return new EmailCodeService({ ...server.dependencies, mailer }).sendCode('link', { email, language });
  }

  it.each([
    { language: 'en', expected: 'works for 10 minutes' },
    { language: 'ja', expected: '10分間有効' },
  ])('delivers a usable code in $language', async ({ language, expected }) => {
    const user = await createUser();
    await sendCode(smtpServer.environment, user.email, language);
    expect(smtpServer.messages.at(-1)).toEqual({
      recipients: [user.email],
      headers: expect.stringContaining('From: Pressure Log <codes@example.com>'),
      body: expect.stringContaining(expected),
    });
    expect(await user.submitCode(smtpServer.readLatestCode())).toBe('linked');
  });

  it('answers 503 for a refused recipient, without logging the address', async () => {
    await expect(sendCode(smtpServer.environment, 'ada@refused.example')).rejects.toMatchObject({ statusCode: 503 });
    expect(server.logLines.at(-1)).toContain('"responseCode":550');
    expect(server.logLines.join()).not.toMatch(/@(refused\.)?example/);
  });

  it('answers 503 without SMTP_URL, and refuses to start without SMTP_FROM', async () => {
    await expect(sendCode({}, 'ada@example.com')).rejects.toMatchObject({ statusCode: 503 });
    expect(() => sendCode({ SMTP_URL: smtpServer.environment.SMTP_URL }, 'ada@example.com')).toThrow('SMTP_FROM');
  });
});
