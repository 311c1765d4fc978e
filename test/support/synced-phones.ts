import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { createSimulatedPhone } from './simulated-phone';

export const LOCATION = {
  id: CURRENT_LOCATION_ID,
  name: 'Tokyo',
  cell: { lat: 35.75, lon: 139.75 },
  timeZone: 'Asia/Tokyo',
  alertsOn: true,
  followsDevice: false,
  createdAt: 1,
};

export const createEmail = () => `${crypto.randomUUID()}@example.com`;
export const listSentRecords = (phone) => phone.requests.flatMap(({ body }) => body?.records ?? []);
export const limitToPath = (path, transport) => (send, request) => (request.path === path ? transport(send) : send());

export async function syncInOrder(...phones) {
  for (const phone of phones) await phone.session.syncNow();
}

export async function createSyncedPhone(server, { note, email, ...options }) {
  const phone = await createSimulatedPhone(server, options);
  if (note !== undefined) await phone.logEntry(note);
  await (email === undefined ? phone.session.syncNow() : phone.signIn(email));
  return phone;
}

/** Returns two phones of one account, each with the entry "shared". */
export async function createLinkedPhones(server) {
  const email = createEmail();
  return {
    email,
    first: await createSyncedPhone(server, { note: 'shared', email }),
    second: await createSyncedPhone(server, { email }),
  };
}

export async function reinstallApp(phone, { hasConsent }) {
  await phone.storage.clear();
  phone.requests.length = 0;
  await phone.restartApp();
  await phone.session.setConsent(hasConsent);
}

export async function listServerNotes(server, phone) {
  const { rows } = await server.database.$client.query('select fields from entries where account_id = $1', [
    phone.getState().accountId,
  ]);
  return rows.map(({ fields }) => fields.note).sort();
}
