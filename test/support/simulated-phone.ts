import { createEntryFields } from '@pressure-log/core/entries';
import { HttpClient } from '../../apps/mobile/src/api/http-client';
import { Diary } from '../../apps/mobile/src/storage/diary';
import { RecordStore } from '../../apps/mobile/src/storage/record-store';
import { ValueStore } from '../../apps/mobile/src/storage/value-store';
import { openAccountSession } from '../../apps/mobile/src/sync/account-session';
import { MemoryStore } from '../../dev/fakes/memory-store';

/** A failure that a test caused on purpose. */
export class InjectedFault extends Error {}

export const deliverRequest = (send) => send();
export const loseRequest = () => Promise.reject(new InjectedFault('The request was lost'));
export const loseReply = (send) => send().then(() => Promise.reject(new InjectedFault('The reply was lost')));

/**
 * Runs the app's storage and sync code, without screens, against a server from `startTestServer`.
 * Tests inject faults by replacing `transport(send, request)` and `beforeWrite()`.
 */
export async function createSimulatedPhone(server, { hasConsent = true, clockOffsetMs = 0 } = {}) {
  const clock = { getTime: () => server.clock.getTime() + clockOffsetMs };
  const storage = new MemoryStore();
  const phone = {
    storage,
    http: new HttpClient('', { fetch }),
    refreshToken: null,
    requests: [],
    transport: deliverRequest,
    beforeWrite() {},
    restartApp,
    signIn,
    logEntry: (note, fields = {}) =>
      phone.diary.createEntry(
        createEntryFields({
          face: 2,
          loggedFor: clock.getTime(),
          createdAt: clock.getTime(),
          timeZone: 'UTC',
          note,
          ...fields,
        }),
      ),
    listEntries: () => phone.diary.state.getState().entries,
    listNotes: () =>
      phone
        .listEntries()
        .map((entry) => entry.note)
        .sort(),
    getState: () => phone.session.state.getState(),
  };

  const writeValues = storage.setMany.bind(storage);
  storage.setMany = async (values) => {
    phone.beforeWrite();
    await writeValues(values);
  };

  const secureStore = {
    readRefreshToken: async () => phone.refreshToken,
    async writeRefreshToken(refreshToken) {
      phone.beforeWrite();
      phone.refreshToken = refreshToken;
    },
    deleteRefreshToken: () => secureStore.writeRefreshToken(null),
  };

  function fetch(path, { method, headers, body }) {
    const request = { method, path, body: JSON.parse(body ?? 'null') };
    phone.requests.push(request);
    return phone.transport(async () => {
      const response = await server.app.inject({ method, url: path, headers, body });
      return new Response(response.body || null, { status: response.statusCode, headers: response.headers });
    }, request);
  }

  /** Discards everything in memory. */
  async function restartApp() {
    const records = await RecordStore.open(storage);
    const preferences = await ValueStore.open(storage);
    phone.records = records;
    phone.diary = new Diary(records, clock);
    phone.session = await openAccountSession({
      adapters: { clock, secureStore },
      http: phone.http,
      records,
      preferences,
      async eraseLocalData() {
        await records.eraseStorage();
        await preferences.eraseStorage();
      },
    });
  }

  async function signIn(email) {
    await phone.session.requestEmailCode({ email, language: 'en' });
    await phone.session.linkEmail({ email, code: await readEmailCode(server, email), isMergeConfirmed: true });
    await phone.session.syncNow();
  }

  await restartApp();
  await phone.session.setConsent(hasConsent);
  return phone;
}

/** Returns the latest code that the fake mailer has sent to `email`. */
export async function readEmailCode(server, email) {
  const emails = await server.requestJson('GET', '/dev/emails');
  return emails.findLast(({ to }) => to === email).text.match(/\d{8}/)[0];
}
