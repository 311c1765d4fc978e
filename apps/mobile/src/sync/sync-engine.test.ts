import { MAX_ENTRIES_PER_ACCOUNT } from '@pressure-log/core/sync';
import { DAY_MS } from '@pressure-log/core/time';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { backUpDatabase, emptyDatabase } from '../../../../test/support/database-backup';
import { startTestServer } from '../../../../test/support/server';
import {
  createSimulatedPhone,
  deliverRequest,
  InjectedFault,
  loseReply,
  loseRequest,
} from '../../../../test/support/simulated-phone';
import {
  createEmail,
  createLinkedPhones,
  createSyncedPhone,
  limitToPath,
  listSentRecords,
  listServerNotes,
  LOCATION,
  syncInOrder,
} from '../../../../test/support/synced-phones';
import { getEntryFields } from '../storage/diary';
import { findUnlinkedEmail } from './stored-session';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('sync', () => {
  it('creates the account after a first launch offline', async () => {
    const phone = await createSimulatedPhone(server);
    phone.transport = loseRequest;
    await phone.logEntry('offline', { loggedFor: server.clock.getTime() - 40 * DAY_MS });
    await expect(phone.session.syncNow()).rejects.toThrow(InjectedFault);
    expect(phone.getState()).toMatchObject({ accountId: null, syncStatus: 'failed' });

    phone.transport = deliverRequest;
    await phone.restartApp();
    await phone.session.syncNow();
    expect(await listServerNotes(server, phone)).toEqual(['offline']);
    expect(phone.listEntries()).toMatchObject([{ pendingSync: false }]);
  });

  it('pages by record count and by size', async () => {
    const { first, second } = await createLinkedPhones(server);
    const fields = getEntryFields(first.listEntries()[0]);
    await first.diary.insertEntries(
      Array.from({ length: 600 }, (_, index) => ({
        ...fields,
        id: crypto.randomUUID(),
        note: index < 80 ? '痛'.repeat(10_000) : `${index}`,
      })),
    );
    await syncInOrder(first, second);
    expect(second.listEntries()).toHaveLength(601);
    expect(second.listEntries()).toEqual(first.listEntries());
  });

  it('keeps a rejected entry with its reason, syncs the others, and sends it again on request', async () => {
    const phone = await createSyncedPhone(server, {});
    await server.database.$client.query('update accounts set record_counts = $1 where id = $2', [
      { entry: MAX_ENTRIES_PER_ACCOUNT - 1 },
      phone.getState().accountId,
    ]);
    const acceptedId = await phone.logEntry('accepted');
    const rejectedId = await phone.logEntry('rejected');
    await phone.session.syncNow();
    expect(await listServerNotes(server, phone)).toEqual(['accepted']);
    expect(phone.records.findItem(rejectedId)).toMatchObject({ pendingSync: true, rejectionCode: 'limit_exceeded' });

    await phone.diary.deleteRecords([acceptedId]);
    await phone.session.retrySync();
    expect(await listServerNotes(server, phone)).toEqual(['rejected']);
    expect(phone.listEntries()).toMatchObject([{ pendingSync: false, rejectionCode: undefined }]);
  });

  it('refreshes an expired token once for concurrent requests', async () => {
    const phone = await createSyncedPhone(server, {});
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 15 * 60_000 });
    onTestFinished(() => vi.useRealTimers());
    const sendRequest = (accessToken) =>
      phone.http.sendRequest({ method: 'POST', path: '/sync', body: {}, accessToken }, async ({ status }) => status);
    const statuses = await Promise.all(Array.from({ length: 20 }, () => phone.session.runAuthenticated(sendRequest)));
    expect(statuses).toEqual(Array(20).fill(200));
    expect(phone.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
  });

  it.each([401, 410])('keeps its account and data when a proxy answers %i', async (status) => {
    const phone = await createSyncedPhone(server, { note: 'kept' });
    const { refreshToken } = phone;
    await phone.restartApp();
    phone.transport = limitToPath('/auth/refresh', async () => new Response('<html>', { status }));
    await expect(phone.session.syncNow()).rejects.toMatchObject({ status });
    expect([phone.refreshToken, phone.listNotes()]).toEqual([refreshToken, ['kept']]);
  });

  it('keeps the entitlement across a restart', async () => {
    const phone = await createSyncedPhone(server, { hasConsent: false });
    const proExpiresAt = server.clock.getTime() + DAY_MS;
    await server.requestJson('PUT', `/dev/accounts/${phone.getState().accountId}/entitlement`, {
      body: { proExpiresAt },
    });
    await phone.session.syncNow();
    await phone.restartApp();
    expect(phone.getState().entitlement).toMatchObject({ isPro: true, proExpiresAt });
  });
});

describe('loss of server data', () => {
  it('uploads everything to a new account after the database is emptied', async () => {
    const { email, first } = await createLinkedPhones(server);
    await emptyDatabase(server);
    await first.session.syncNow();
    expect([first.listNotes(), await listServerNotes(server, first)]).toEqual([['shared'], ['shared']]);
    expect(findUnlinkedEmail(first.getState())).toBe(email);
  });

  it('uploads only what a restored server lacks, even after another phone has reused the lost versions', async () => {
    const { first, second } = await createLinkedPhones(server);
    const restoreDatabase = await backUpDatabase(server);
    await first.logEntry('after backup');
    await first.session.syncNow();
    await restoreDatabase();
    await second.logEntry('after restore 1');
    await second.logEntry('after restore 2');
    await second.session.syncNow();

    first.requests.length = 0;
    first.transport = loseReply;
    await expect(first.session.syncNow()).rejects.toThrow(InjectedFault);
    first.transport = deliverRequest;
    await syncInOrder(first, second);
    const expected = ['after backup', 'after restore 1', 'after restore 2', 'shared'];
    expect([first.listNotes(), second.listNotes()]).toEqual([expected, expected]);
    expect(listSentRecords(first)).toMatchObject([{ fields: { note: 'after backup' } }]);
  });

  it('uploads an entry again if the app was terminated between its acknowledgement and the cursor write', async () => {
    const phone = await createSyncedPhone(server, {});
    const restoreDatabase = await backUpDatabase(server);
    await phone.logEntry('acknowledged');
    phone.beforeWrite = () => {
      if (!phone.listEntries()[0].pendingSync) throw new InjectedFault('The app was terminated');
    };
    await expect(phone.session.syncNow()).rejects.toThrow(InjectedFault);
    await restoreDatabase();
    phone.beforeWrite = () => {};
    await phone.restartApp();
    await phone.session.syncNow();
    expect(await listServerNotes(server, phone)).toEqual(['acknowledged']);
  });

  it('repeats a withdrawal that a restored server has lost', async () => {
    const phone = await createSyncedPhone(server, { note: 'private' });
    const restoreDatabase = await backUpDatabase(server);
    await phone.session.setConsent(false);
    await phone.session.syncNow();
    await restoreDatabase();
    await phone.session.syncNow();
    expect([phone.getState().consentGiven, await listServerNotes(server, phone)]).toEqual([false, []]);
  });

  it('removes only anonymous accounts after two idle years, and a returning phone uploads again', async () => {
    const idle = await createSyncedPhone(server, { note: 'idle' });
    const active = await createSyncedPhone(server, { note: 'active' });
    const linked = await createSyncedPhone(server, { note: 'linked', email: createEmail() });
    onTestFinished(() => server.clock.setTime(Date.now()));
    async function removeIdleAccountsAfter(dayCount) {
      server.clock.setTime(Date.now() + dayCount * DAY_MS);
      await server.recurringTasks.find(({ name }) => name === 'remove-idle-accounts').run(new AbortController().signal);
      return (await Promise.all([idle, active, linked].map((phone) => listServerNotes(server, phone)))).flat();
    }
    expect(await removeIdleAccountsAfter(729)).toEqual(['idle', 'active', 'linked']);
    await active.restartApp();
    await active.session.syncNow();
    expect(await removeIdleAccountsAfter(733)).toEqual(['active', 'linked']);
    await idle.session.syncNow();
    expect(await listServerNotes(server, idle)).toEqual(['idle']);
  });
});

describe('consent', () => {
  it('sends locations, their deletions and settings, but no trace of an entry, while it is off', async () => {
    const phone = await createSimulatedPhone(server, { hasConsent: false });
    const savedLocationId = crypto.randomUUID();
    await phone.logEntry('private');
    await phone.diary.saveLocation(LOCATION);
    await phone.diary.saveLocation({ ...LOCATION, id: savedLocationId });
    await phone.diary.deleteRecords([savedLocationId, await phone.logEntry('deleted')]);
    await phone.diary.updateSettings({ unit: 'inHg' });
    await phone.restartApp();
    await phone.session.syncNow();
    expect(listSentRecords(phone)).toMatchObject([{ type: 'location' }, { id: savedLocationId }, { type: 'settings' }]);

    await phone.session.setConsent(true);
    await phone.session.syncNow();
    expect(await listServerNotes(server, phone)).toEqual(['private']);
  });

  it('loses nothing when one of two phones withdraws it and later gives it again', async () => {
    const { first, second } = await createLinkedPhones(server);
    await first.session.setConsent(false);
    await second.logEntry('concurrent');
    first.transport = limitToPath('/account/consent', (send) => second.session.syncNow().then(send));
    await first.session.syncNow();
    await second.logEntry('after withdrawal');
    second.requests.length = 0;
    await second.session.syncNow();
    expect(listSentRecords(second)).toEqual([]);
    const expected = ['after withdrawal', 'concurrent', 'shared'];
    expect(await listServerNotes(server, first)).toEqual([]);
    expect([first.listNotes(), second.listNotes()]).toEqual([['concurrent', 'shared'], expected]);
    expect(second.getState().consentGiven).toBe(false);

    await first.session.setConsent(true);
    await syncInOrder(first, second, first);
    expect([first.listNotes(), await listServerNotes(server, first)]).toEqual([expected, expected]);
  });

  it('ignores a grant that is repeated after a withdrawal', async () => {
    const phone = await createSimulatedPhone(server);
    const consentRequests = [];
    phone.transport = limitToPath('/account/consent', (send) => consentRequests.push(send) && send());
    await phone.session.syncNow();
    await phone.session.setConsent(false);
    await phone.session.syncNow();
    expect(await (await consentRequests[0]()).json()).toMatchObject({ consentGiven: false });
  });
});
