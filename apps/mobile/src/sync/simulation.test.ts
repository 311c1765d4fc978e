/** Drives the app's sync code against the server. SIMULATION_SEEDS selects other seeds, as in `1-2000` or `417`. */
import { DAY_MS } from '@pressure-log/core/time';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { backUpDatabase, emptyDatabase } from '../../../../test/support/database-backup';
import { startTestServer } from '../../../../test/support/server';
import {
  createSimulatedPhone,
  deliverRequest,
  InjectedFault,
  loseReply,
  loseRequest,
} from '../../../../test/support/simulated-phone';

const [FIRST_SEED, LAST_SEED = FIRST_SEED] = (process.env.SIMULATION_SEEDS ?? '1-24').split('-').map(Number);
const SEEDS = Array.from({ length: LAST_SEED - FIRST_SEED + 1 }, (_, index) => FIRST_SEED + index);
const STEP_COUNT = 50;
const EMAIL = 'simulation@example.com';

function selectWeighted(weights) {
  return fc.oneof(...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })));
}

const stepArbitrary = fc.record({
  action: selectWeighted({
    createEntry: 6,
    editEntry: 12,
    deleteEntry: 2,
    syncPhone: 10,
    syncAllPhones: 1,
    signIn: 2,
    toggleConsent: 1,
    replayRequest: 2,
    backUpServer: 1,
    restoreServer: 1,
  }),
  phoneIndex: fc.nat(2),
  choice: fc.nat(),
  /** The app is terminated when it attempts one write more than this. */
  allowedWriteCount: fc.nat(12),
  networkFaults: fc.array(selectWeighted({ none: 6, lostRequest: 1, lostReply: 2, duplicate: 1, editInTransit: 2 }), {
    minLength: 4,
    maxLength: 4,
  }),
});

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function ignoreInjectedFault(error) {
  if (!(error instanceof InjectedFault)) throw error;
}

/** The expected state comes from the user's saved actions alone, without the merge rules under test. */
function createSimulation(phones) {
  const expected = { entryIds: new Set(), overwrittenValues: new Set() };
  const sentRequests = [];
  let restoreDatabase;
  let valueCount = 0;
  const createFieldValues = () => ({
    note: `note ${++valueCount}`,
    doses: [{ name: `medicine ${valueCount}`, class: 'other', count: 1 }],
  });
  const selectEntry = (phone, choice) =>
    phone.listEntries().toSorted((first, second) => first.note.localeCompare(second.note))[
      choice % phone.listEntries().length
    ];

  const actions = {
    async createEntry(phone) {
      expected.entryIds.add(await phone.logEntry('', createFieldValues()));
    },
    async editEntry(phone, choice) {
      const entry = selectEntry(phone, choice >> 1);
      if (entry === undefined) return;
      const fieldName = choice % 2 === 0 ? 'note' : 'doses';
      await phone.diary.updateEntries([entry.id], () => ({ [fieldName]: createFieldValues()[fieldName] }));
      expected.overwrittenValues.add(JSON.stringify(entry[fieldName]));
    },
    async deleteEntry(phone, choice) {
      const entry = selectEntry(phone, choice);
      if (entry === undefined) return;
      await phone.diary.deleteRecords([entry.id]);
      expected.entryIds.delete(entry.id);
    },
    syncPhone: (phone) => phone.session.syncNow(),
    syncAllPhones: () => Promise.all(phones.map((phone) => phone.session.syncNow().catch(ignoreInjectedFault))),
    async signIn(phone) {
      if (phone.getState().email !== null) return;
      // The hourly limit of codes is not under test.
      await server.database.$client.query('delete from email_codes');
      await phone.signIn(EMAIL);
    },
    async toggleConsent(phone, choice) {
      await phone.session.setConsent(!phone.getState().consentGiven);
      await phone.session.syncNow();
      if (choice % 2 === 0) await phone.session.setConsent(true);
    },
    replayRequest: async (_phone, choice) => sentRequests[choice % sentRequests.length]?.(),
    async backUpServer() {
      restoreDatabase = await backUpDatabase(server);
    },
    async restoreServer() {
      // No request stays in transit for the duration of a restore.
      sentRequests.length = 0;
      await restoreDatabase?.();
    },
  };

  async function runStep({ action, phoneIndex, choice, allowedWriteCount, networkFaults }) {
    const phone = phones[phoneIndex];
    const transports = {
      none: deliverRequest,
      lostRequest: loseRequest,
      lostReply: loseReply,
      duplicate: (send) => send().then(send),
      editInTransit: (send) => send().finally(() => actions.editEntry(phone, choice)),
    };
    let requestCount = 0;
    let writeCount = 0;
    phone.transport = (send) => {
      sentRequests.push(send);
      return transports[networkFaults[requestCount++] ?? 'none'](send);
    };
    phone.beforeWrite = () => {
      if (++writeCount > allowedWriteCount) throw new InjectedFault('The app was terminated');
    };
    await actions[action](phone, choice).catch(ignoreInjectedFault);
    Object.assign(phone, { transport: deliverRequest, beforeWrite() {} });
    if (writeCount > allowedWriteCount) await phone.restartApp();
  }

  return { actions, expected, runStep };
}

it.each(SEEDS)('converges three phones without losing or reviving an entry, with seed %i', async (seed) => {
  await emptyDatabase(server);
  server.logLines.length = 0;
  const phones = await Promise.all(
    [-DAY_MS, 0, DAY_MS].map((clockOffsetMs) => createSimulatedPhone(server, { clockOffsetMs })),
  );
  const { actions, expected, runStep } = createSimulation(phones);
  // The other phones sign in during the faults, with entries of their own.
  for (const phone of phones.slice(seed % 3)) await actions.signIn(phone);

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) await runStep(step);

  for (const phone of phones) {
    await phone.session.syncNow();
    await actions.signIn(phone);
  }
  await phones[2].session.setConsent(true);
  for (const phoneIndex of [2, 0, 1, 2, 0]) await phones[phoneIndex].session.syncNow();

  const { rows } = await server.database.$client.query(
    'select id, fields from entries where account_id = $1 order by id',
    [phones[0].getState().accountId],
  );
  expect(rows.map(({ id }) => id)).toEqual([...expected.entryIds].sort());
  const finalValues = rows.flatMap(({ fields }) => [JSON.stringify(fields.note), JSON.stringify(fields.doses)]);
  expect(finalValues.filter((value) => expected.overwrittenValues.has(value))).toEqual([]);
  for (const phone of phones) {
    await phone.restartApp();
    expect(phone.listEntries().toSorted((first, second) => (first.id < second.id ? -1 : 1))).toEqual(
      rows.map(({ id, fields }) => ({ id, ...fields, pendingSync: false })),
    );
  }
});
