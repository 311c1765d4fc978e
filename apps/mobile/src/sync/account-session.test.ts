import { resolveRecordId } from '@pressure-log/core/imports';
import { DAY_MS } from '@pressure-log/core/time';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../../test/support/server';
import {
  createSimulatedPhone,
  deliverRequest,
  InjectedFault,
  loseReply,
  loseRequest,
  readEmailCode,
} from '../../../../test/support/simulated-phone';
import {
  createEmail,
  createLinkedPhones,
  createSyncedPhone,
  limitToPath,
  listSentRecords,
  listServerNotes,
  reinstallApp,
  syncInOrder,
} from '../../../../test/support/synced-phones';
import { deleteAllLogs } from '../features/account/delete-all-logs';
import { findUnlinkedEmail } from './stored-session';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('signing in', () => {
  it('completes a merge whose reply was lost', async () => {
    const { email, first } = await createLinkedPhones(server);
    const phone = await createSyncedPhone(server, { note: 'anonymous' });
    await phone.session.requestEmailCode({ email, language: 'en' });
    const request = { email, code: await readEmailCode(server, email), isMergeConfirmed: true };
    phone.transport = limitToPath('/account/email', loseReply);
    await expect(phone.session.linkEmail(request)).rejects.toThrow(InjectedFault);

    phone.transport = deliverRequest;
    await phone.logEntry('later');
    await phone.restartApp();
    await syncInOrder(phone, first);
    const expected = ['anonymous', 'later', 'shared'];
    expect([phone.listNotes(), first.listNotes()]).toEqual([expected, expected]);
    expect(phone.getState()).toMatchObject({ email, accountId: first.getState().accountId });
    expect(await phone.session.linkEmail(request)).toMatchObject({ status: 'linked' });
  });

  it('does not overwrite the account with the default settings and consent of a new phone', async () => {
    const { email, first } = await createLinkedPhones(server);
    await first.diary.updateSettings({ unit: 'mmHg', sensitivity: 'high' });
    await first.session.syncNow();
    const phone = await createSimulatedPhone(server, { hasConsent: false, clockOffsetMs: DAY_MS });
    await phone.diary.updateSettings({ timeZone: 'Asia/Tokyo' });
    await phone.signIn(email);
    expect(phone.diary.state.getState().settings).toMatchObject({
      unit: 'mmHg',
      sensitivity: 'high',
      timeZone: 'Asia/Tokyo',
    });
    expect([phone.getState().consentGiven, phone.listNotes()]).toEqual([true, ['shared']]);
  });

  it.each([
    { hasConsent: true, isReinstalled: false },
    { hasConsent: false, isReinstalled: false },
    { hasConsent: true, isReinstalled: true },
  ])(
    'keeps the entries of an account whose restored copy was cleared first: %o',
    async ({ hasConsent, isReinstalled }) => {
      const { email, first } = await createLinkedPhones(server);
      const phone = await createSyncedPhone(server, { note: 'cleared', hasConsent });
      await phone.diary.saveRecords(() => first.diary.listLiveRecords());
      expect(await deleteAllLogs(phone)).toBe('done');
      expect([phone.listNotes(), await listServerNotes(server, phone)]).toEqual([[], []]);
      if (isReinstalled) await reinstallApp(phone, { hasConsent });
      await phone.signIn(email);
      await first.session.syncNow();
      expect([phone.listNotes(), first.listNotes()]).toEqual([['shared'], ['shared']]);
    },
  );

  it('does not duplicate an entry that was cleared and then restored again', async () => {
    const { email, first } = await createLinkedPhones(server);
    const [record] = first.diary.listLiveRecords();
    const phone = await createSyncedPhone(server, {});
    await phone.diary.saveRecords(() => [record]);
    await deleteAllLogs(phone);
    await phone.diary.saveRecords(() => [{ ...record, id: resolveRecordId(record.id, phone.diary.findRecord) }]);
    await phone.signIn(email);
    await first.session.syncNow();
    expect([phone.listNotes(), first.listNotes()]).toEqual([['shared'], ['shared']]);
  });

  it('applies the deletion of a single entry to the account', async () => {
    const { email, first } = await createLinkedPhones(server);
    const phone = await createSyncedPhone(server, {});
    await phone.diary.saveRecords(() => first.diary.listLiveRecords());
    await phone.diary.deleteRecords([phone.listEntries()[0].id]);
    await phone.signIn(email);
    expect([phone.listNotes(), await listServerNotes(server, first)]).toEqual([[], []]);
  });

  it('neither loses nor duplicates entries after a device transfer that omits the keychain', async () => {
    const { email, first, second } = await createLinkedPhones(server);
    first.refreshToken = null;
    await first.restartApp();
    await first.logEntry('new phone');
    await first.session.syncNow();
    expect(findUnlinkedEmail(first.getState())).toBe(email);
    await first.signIn(email);
    await second.session.syncNow();
    expect(second.listNotes()).toEqual(['new phone', 'shared']);
  });

  it('clears the phone and revokes its token on sign-out, and leaves the account intact', async () => {
    const { first, second } = await createLinkedPhones(server);
    const { refreshToken } = first;
    await first.session.signOut();
    await syncInOrder(first, second);
    expect([first.listNotes(), await listServerNotes(server, second)]).toEqual([[], ['shared']]);
    expect(first.getState()).toMatchObject({ email: null, lastLinkedEmail: null, consentGiven: false });
    expect((await server.sendRequest('POST', '/auth/refresh', { body: { refreshToken } })).status).toBe(401);
  });
});

describe('a reinstall that keeps only the keychain', () => {
  it('recovers the diary and resumes uploads with consent', async () => {
    const phone = await createSyncedPhone(server, { note: 'before' });
    await reinstallApp(phone, { hasConsent: true });
    await phone.logEntry('after');
    await phone.session.syncNow();
    expect(phone.listNotes()).toEqual(['after', 'before']);
    expect(await listServerNotes(server, phone)).toEqual(['after', 'before']);
  });

  it.each([
    { choice: 'a grant', runAction: ({ session }) => session.setConsent(true), phoneCount: 2, serverCount: 2 },
    { choice: 'a withdrawal', runAction: ({ session }) => session.setConsent(false), phoneCount: 2, serverCount: 0 },
    { choice: 'deleting all logs', runAction: deleteAllLogs, phoneCount: 0, serverCount: 0 },
  ])(
    'recovers the diary but sends no entry without consent, and then applies $choice',
    async ({ runAction, phoneCount, serverCount }) => {
      const phone = await createSyncedPhone(server, { note: 'before' });
      await reinstallApp(phone, { hasConsent: false });
      await phone.logEntry('after');
      await phone.session.syncNow();
      await phone.restartApp();
      await phone.session.syncNow();
      expect([phone.listNotes(), await listServerNotes(server, phone)]).toEqual([['after', 'before'], ['before']]);
      expect(listSentRecords(phone)).toEqual([]);

      await runAction(phone);
      await phone.session.syncNow();
      expect([phone.listNotes().length, (await listServerNotes(server, phone)).length]).toEqual([
        phoneCount,
        serverCount,
      ]);
    },
  );
});

describe('deletion', () => {
  it('changes nothing while offline', async () => {
    const phone = await createSyncedPhone(server, { note: 'kept' });
    phone.transport = loseRequest;
    expect(await deleteAllLogs(phone)).toBe('needsConnection');
    await expect(phone.session.deleteAccount()).rejects.toThrow(InjectedFault);
    phone.transport = deliverRequest;
    await phone.session.syncNow();
    expect([phone.listNotes(), await listServerNotes(server, phone)]).toEqual([['kept'], ['kept']]);
  });

  it('deletes all logs, including those that this phone had not pulled', async () => {
    const { first, second } = await createLinkedPhones(server);
    await second.logEntry('not pulled');
    await second.session.syncNow();
    expect(await deleteAllLogs(first)).toBe('done');
    await second.session.syncNow();
    expect([first.listNotes(), second.listNotes(), await listServerNotes(server, first)]).toEqual([[], [], []]);
  });

  it('clears both phones, although the reply was lost, and gives each a new account', async () => {
    const { first, second } = await createLinkedPhones(server);
    const { accountId } = first.getState();
    first.transport = loseReply;
    await expect(first.session.deleteAccount()).rejects.toThrow(InjectedFault);
    first.transport = deliverRequest;
    await first.session.deleteAccount();
    await expect(second.session.syncNow()).rejects.toMatchObject({ code: 'account_deleted' });
    for (const phone of [first, second]) {
      expect([phone.storage.values.size, phone.refreshToken]).toEqual([0, null]);
      await phone.session.syncNow();
      expect([null, accountId]).not.toContain(phone.getState().accountId);
    }
  });

  it('does not refill a cleared phone from a reply that was in transit', async () => {
    const { first, second } = await createLinkedPhones(server);
    await second.logEntry('in transit');
    second.transport = (send) =>
      send().finally(async () => {
        second.transport = deliverRequest;
        await first.session.deleteAccount();
        await expect(second.session.requestEmailCode({ email: createEmail() })).rejects.toMatchObject({ status: 410 });
      });
    await expect(second.session.syncNow()).rejects.toThrow('cancelled');
    expect(second.storage.values.size).toBe(0);
  });

  it('keeps a new diary when the token that survived a reinstall belongs to a deleted account', async () => {
    const { first, second } = await createLinkedPhones(server);
    await second.storage.clear();
    await first.session.deleteAccount();
    await second.restartApp();
    await second.logEntry('new diary');
    await second.session.syncNow();
    expect(second.listNotes()).toEqual(['new diary']);
  });
});
