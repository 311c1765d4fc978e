import { resolveRecordId } from '@pressure-log/core/imports';
import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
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
  readEmailCode,
} from '../../../../test/support/simulated-phone';
import { deleteAllLogs } from '../features/account/delete-all-logs';
import { getEntryFields } from '../storage/diary';
import { findUnlinkedEmail } from './stored-session';

const LOCATION = {
  id: CURRENT_LOCATION_ID,
  name: 'Tokyo',
  cell: { lat: 35.75, lon: 139.75 },
  timeZone: 'Asia/Tokyo',
  alertsOn: true,
  followsDevice: false,
  createdAt: 1,
};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const createEmail = () => `${crypto.randomUUID()}@example.com`;
const listSentRecords = (phone) => phone.requests.flatMap(({ body }) => body?.records ?? []);
const limitToPath = (path, transport) => (send, request) => (request.path === path ? transport(send) : send());

async function syncInOrder(...phones) {
  for (const phone of phones) await phone.session.syncNow();
}

async function createSyncedPhone({ note, email, ...options }) {
  const phone = await createSimulatedPhone(server, options);
  if (note !== undefined) await phone.logEntry(note);
  await (email === undefined ? phone.session.syncNow() : phone.signIn(email));
  return phone;
}

/** Returns two phones of one account, each with the entry "shared". */
async function createLinkedPhones() {
  const email = createEmail();
  return {
    email,
    first: await createSyncedPhone({ note: 'shared', email }),
    second: await createSyncedPhone({ email }),
  };
}

async function reinstallApp(phone, { hasConsent }) {
  await phone.storage.clear();
  phone.requests.length = 0;
  await phone.restartApp();
  await phone.session.setConsent(hasConsent);
}

async function listServerNotes(phone) {
  const { rows } = await server.database.$client.query('select fields from entries where account_id = $1', [
    phone.getState().accountId,
  ]);
  return rows.map(({ fields }) => fields.note).sort();
}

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
    expect(await listServerNotes(phone)).toEqual(['offline']);
    expect(phone.listEntries()).toMatchObject([{ pendingSync: false }]);
  });

  it('pages by record count and by size', async () => {
    const { first, second } = await createLinkedPhones();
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
    const phone = await createSyncedPhone({});
    await server.database.$client.query('update accounts set record_counts = $1 where id = $2', [
      { entry: MAX_ENTRIES_PER_ACCOUNT - 1 },
      phone.getState().accountId,
    ]);
    const acceptedId = await phone.logEntry('accepted');
    const rejectedId = await phone.logEntry('rejected');
    await phone.session.syncNow();
    expect(await listServerNotes(phone)).toEqual(['accepted']);
    expect(phone.records.findItem(rejectedId)).toMatchObject({ pendingSync: true, rejectionCode: 'limit_exceeded' });

    await phone.diary.deleteRecords([acceptedId]);
    await phone.session.retrySync();
    expect(await listServerNotes(phone)).toEqual(['rejected']);
    expect(phone.listEntries()).toMatchObject([{ pendingSync: false, rejectionCode: undefined }]);
  });

  it('refreshes an expired token once for concurrent requests', async () => {
    const phone = await createSyncedPhone({});
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 15 * 60_000 });
    onTestFinished(() => vi.useRealTimers());
    const sendRequest = (accessToken) =>
      phone.http.sendRequest({ method: 'POST', path: '/sync', body: {}, accessToken }, async ({ status }) => status);
    const statuses = await Promise.all(Array.from({ length: 20 }, () => phone.session.runAuthenticated(sendRequest)));
    expect(statuses).toEqual(Array(20).fill(200));
    expect(phone.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
  });

  it.each([401, 410])('keeps its account and data when a proxy answers %i', async (status) => {
    const phone = await createSyncedPhone({ note: 'kept' });
    const { refreshToken } = phone;
    await phone.restartApp();
    phone.transport = limitToPath('/auth/refresh', async () => new Response('<html>', { status }));
    await expect(phone.session.syncNow()).rejects.toMatchObject({ status });
    expect([phone.refreshToken, phone.listNotes()]).toEqual([refreshToken, ['kept']]);
  });

  it('keeps the entitlement across a restart', async () => {
    const phone = await createSyncedPhone({ hasConsent: false });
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
    const { email, first } = await createLinkedPhones();
    await emptyDatabase(server);
    await first.session.syncNow();
    expect([first.listNotes(), await listServerNotes(first)]).toEqual([['shared'], ['shared']]);
    expect(findUnlinkedEmail(first.getState())).toBe(email);
  });

  it('uploads only what a restored server lacks, even after another phone has reused the lost versions', async () => {
    const { first, second } = await createLinkedPhones();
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
    const phone = await createSyncedPhone({});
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
    expect(await listServerNotes(phone)).toEqual(['acknowledged']);
  });

  it('repeats a withdrawal that a restored server has lost', async () => {
    const phone = await createSyncedPhone({ note: 'private' });
    const restoreDatabase = await backUpDatabase(server);
    await phone.session.setConsent(false);
    await phone.session.syncNow();
    await restoreDatabase();
    await phone.session.syncNow();
    expect([phone.getState().consentGiven, await listServerNotes(phone)]).toEqual([false, []]);
  });

  it('removes only anonymous accounts after two idle years, and a returning phone uploads again', async () => {
    const idle = await createSyncedPhone({ note: 'idle' });
    const active = await createSyncedPhone({ note: 'active' });
    const linked = await createSyncedPhone({ note: 'linked', email: createEmail() });
    onTestFinished(() => server.clock.setTime(Date.now()));
    async function removeIdleAccountsAfter(dayCount) {
      server.clock.setTime(Date.now() + dayCount * DAY_MS);
      await server.recurringTasks.find(({ name }) => name === 'remove-idle-accounts').run(new AbortController().signal);
      return (await Promise.all([idle, active, linked].map(listServerNotes))).flat();
    }
    expect(await removeIdleAccountsAfter(729)).toEqual(['idle', 'active', 'linked']);
    await active.restartApp();
    await active.session.syncNow();
    expect(await removeIdleAccountsAfter(733)).toEqual(['active', 'linked']);
    await idle.session.syncNow();
    expect(await listServerNotes(idle)).toEqual(['idle']);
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
    expect(await listServerNotes(phone)).toEqual(['private']);
  });

  it('loses nothing when one of two phones withdraws it and later gives it again', async () => {
    const { first, second } = await createLinkedPhones();
    await first.session.setConsent(false);
    await second.logEntry('concurrent');
    first.transport = limitToPath('/account/consent', (send) => second.session.syncNow().then(send));
    await first.session.syncNow();
    await second.logEntry('after withdrawal');
    second.requests.length = 0;
    await second.session.syncNow();
    expect(listSentRecords(second)).toEqual([]);
    const expected = ['after withdrawal', 'concurrent', 'shared'];
    expect(await listServerNotes(first)).toEqual([]);
    expect([first.listNotes(), second.listNotes()]).toEqual([['concurrent', 'shared'], expected]);
    expect(second.getState().consentGiven).toBe(false);

    await first.session.setConsent(true);
    await syncInOrder(first, second, first);
    expect([first.listNotes(), await listServerNotes(first)]).toEqual([expected, expected]);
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

describe('signing in', () => {
  it('completes a merge whose reply was lost', async () => {
    const { email, first } = await createLinkedPhones();
    const phone = await createSyncedPhone({ note: 'anonymous' });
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
    const { email, first } = await createLinkedPhones();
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
      const { email, first } = await createLinkedPhones();
      const phone = await createSyncedPhone({ note: 'cleared', hasConsent });
      await phone.diary.saveRecords(() => first.diary.listLiveRecords());
      expect(await deleteAllLogs(phone)).toBe('done');
      expect([phone.listNotes(), await listServerNotes(phone)]).toEqual([[], []]);
      if (isReinstalled) await reinstallApp(phone, { hasConsent });
      await phone.signIn(email);
      await first.session.syncNow();
      expect([phone.listNotes(), first.listNotes()]).toEqual([['shared'], ['shared']]);
    },
  );

  it('does not duplicate an entry that was cleared and then restored again', async () => {
    const { email, first } = await createLinkedPhones();
    const [record] = first.diary.listLiveRecords();
    const phone = await createSyncedPhone({});
    await phone.diary.saveRecords(() => [record]);
    await deleteAllLogs(phone);
    await phone.diary.saveRecords(() => [{ ...record, id: resolveRecordId(record.id, phone.diary.findRecord) }]);
    await phone.signIn(email);
    await first.session.syncNow();
    expect([phone.listNotes(), first.listNotes()]).toEqual([['shared'], ['shared']]);
  });

  it('applies the deletion of a single entry to the account', async () => {
    const { email, first } = await createLinkedPhones();
    const phone = await createSyncedPhone({});
    await phone.diary.saveRecords(() => first.diary.listLiveRecords());
    await phone.diary.deleteRecords([phone.listEntries()[0].id]);
    await phone.signIn(email);
    expect([phone.listNotes(), await listServerNotes(first)]).toEqual([[], []]);
  });

  it('neither loses nor duplicates entries after a device transfer that omits the keychain', async () => {
    const { email, first, second } = await createLinkedPhones();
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
    const { first, second } = await createLinkedPhones();
    const { refreshToken } = first;
    await first.session.signOut();
    await syncInOrder(first, second);
    expect([first.listNotes(), await listServerNotes(second)]).toEqual([[], ['shared']]);
    expect(first.getState()).toMatchObject({ email: null, lastLinkedEmail: null, consentGiven: false });
    expect((await server.sendRequest('POST', '/auth/refresh', { body: { refreshToken } })).status).toBe(401);
  });
});

describe('a reinstall that keeps only the keychain', () => {
  it('recovers the diary and resumes uploads with consent', async () => {
    const phone = await createSyncedPhone({ note: 'before' });
    await reinstallApp(phone, { hasConsent: true });
    await phone.logEntry('after');
    await phone.session.syncNow();
    expect(phone.listNotes()).toEqual(['after', 'before']);
    expect(await listServerNotes(phone)).toEqual(['after', 'before']);
  });

  it.each([
    { choice: 'a grant', runAction: ({ session }) => session.setConsent(true), phoneCount: 2, serverCount: 2 },
    { choice: 'a withdrawal', runAction: ({ session }) => session.setConsent(false), phoneCount: 2, serverCount: 0 },
    { choice: 'deleting all logs', runAction: deleteAllLogs, phoneCount: 0, serverCount: 0 },
  ])(
    'recovers the diary but sends no entry without consent, and then applies $choice',
    async ({ runAction, phoneCount, serverCount }) => {
      const phone = await createSyncedPhone({ note: 'before' });
      await reinstallApp(phone, { hasConsent: false });
      await phone.logEntry('after');
      await phone.session.syncNow();
      await phone.restartApp();
      await phone.session.syncNow();
      expect([phone.listNotes(), await listServerNotes(phone)]).toEqual([['after', 'before'], ['before']]);
      expect(listSentRecords(phone)).toEqual([]);

      await runAction(phone);
      await phone.session.syncNow();
      expect([phone.listNotes().length, (await listServerNotes(phone)).length]).toEqual([phoneCount, serverCount]);
    },
  );
});

describe('deletion', () => {
  it('changes nothing while offline', async () => {
    const phone = await createSyncedPhone({ note: 'kept' });
    phone.transport = loseRequest;
    expect(await deleteAllLogs(phone)).toBe('needsConnection');
    await expect(phone.session.deleteAccount()).rejects.toThrow(InjectedFault);
    phone.transport = deliverRequest;
    await phone.session.syncNow();
    expect([phone.listNotes(), await listServerNotes(phone)]).toEqual([['kept'], ['kept']]);
  });

  it('deletes all logs, including those that this phone had not pulled', async () => {
    const { first, second } = await createLinkedPhones();
    await second.logEntry('not pulled');
    await second.session.syncNow();
    expect(await deleteAllLogs(first)).toBe('done');
    await second.session.syncNow();
    expect([first.listNotes(), second.listNotes(), await listServerNotes(first)]).toEqual([[], [], []]);
  });

  it('clears both phones, although the reply was lost, and gives each a new account', async () => {
    const { first, second } = await createLinkedPhones();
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
    const { first, second } = await createLinkedPhones();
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
    const { first, second } = await createLinkedPhones();
    await second.storage.clear();
    await first.session.deleteAccount();
    await second.restartApp();
    await second.logEntry('new diary');
    await second.session.syncNow();
    expect(second.listNotes()).toEqual(['new diary']);
  });
});
