import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@hoops/core/dates.ts';
import { seededRandom } from '@hoops/core/random.ts';
import { COMBINE_RUNS } from '@hoops/core/rating/run.ts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ApiFailure } from '@/api/failure';
import { transmit } from '@/api/transport';
import { openInMemory } from '../../backend/src/db/embedded.ts';
import { startStandIn } from '../../backend/tests/support/standIn.ts';
import { createPhone } from './phone.ts';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 20);
const STEPS = 40;
const DELETED = 'deleted';

let database;
let server;
let now = Date.parse('2027-03-10T12:00:00Z');

async function restartServer() {
  await server?.close();
  server = await startStandIn({ database: { ...database, close: async () => {} } });
  server.clock.freeze(now);
}

const passTime = (ms) => server.clock.freeze((now += ms));
const call = (config) => transmit({ baseURL: server.url, ...config });
const byId = (runs) => Object.fromEntries(runs.map((run) => [run.id, run]));
const valueOf = (run) => run?.results[0].value ?? DELETED;

beforeAll(async () => {
  database = await openInMemory();
  await restartServer();
});

afterAll(async () => {
  await server.close();
  await database.close();
});

test.each(Array.from({ length: RUNS }, (_, seed) => seed))(
  'two phones on a bad network agree: seed %i',
  async (seed) => {
    const random = seededRandom(seed);
    const pick = (options) => options[Math.floor(random() * options.length)];
    const honestClocks = seed % 2 === 0;
    const data = { email: `sample${seed}@example.com`, password: 'sample-password' };
    await call({
      method: 'POST',
      url: '/auth/signup',
      data: { ...data, displayName: 'Sample', handle: `sample${seed}`, under16: false },
    });

    /** For each record: its values in the order they were made, and those that a later edit was made on top of. */
    const history = new Map();
    let edits = 0;
    let faulty = true;

    async function edit({ records }) {
      passTime(5 * SECOND_MS);
      const base = random() < 0.7 ? pick(records.list(COMBINE_RUNS)) : undefined;
      const id = base?.id ?? randomUUID();
      const value = base && random() < 0.25 ? DELETED : 3 + ++edits / 100;
      const { made = [], replaced = [] } = history.get(id) ?? {};
      history.set(id, { made: [...made, value], replaced: base ? [...replaced, valueOf(base)] : replaced });
      const taken = { date: '2027-03-01', takenAt: '2027-03-01T10:00:00.000Z', level: 'elite' };
      if (value === DELETED) await records.remove(COMBINE_RUNS, id);
      else await records.save(COMBINE_RUNS, { id, ...taken, results: [{ testId: 'sprint', unit: 's', value }] });
    }

    async function newPhone() {
      const skew = honestClocks ? 0 : pick([-DAY_MS, -3 * MINUTE_MS, 3 * MINUTE_MS, 400 * DAY_MS]);
      const phone = await createPhone({
        signedIn: await call({ method: 'POST', url: '/auth/login', data }),
        phoneNow: () => now + skew,
        async send(config) {
          const fault = faulty ? pick(['request', 'reply', '500', 'edit', ...Array(7).fill('none')]) : 'none';
          if (fault === 'request') throw new ApiFailure('offline');
          if (fault === '500') server.fail({ times: 1 });
          const answer = await call(config);
          if (fault === 'edit') await edit(phone);
          if (fault === 'reply') throw new ApiFailure('offline');
          return answer;
        },
      });
      return phone;
    }

    const phones = [await newPhone(), await newPhone()];
    const serverRestartsAt = Math.floor(random() * STEPS);
    const [sync, restart, expireTokens] = [
      (phone) => phone.sync(),
      (phone) => phone.restart(),
      () => passTime(20 * MINUTE_MS),
    ];
    for (let step = 0; step < STEPS; step++) {
      if (step === serverRestartsAt) await restartServer();
      await pick([edit, edit, edit, edit, sync, sync, sync, restart, expireTokens])(pick(phones));
    }

    faulty = false;
    for (const phone of [...phones, ...phones]) await phone.sync();

    const { accessToken } = await call({ method: 'POST', url: '/auth/login', data });
    const { items } = await call({ url: '/combine-runs', headers: { authorization: `Bearer ${accessToken}` } });
    const stored = byId(items);
    expect(items.filter(({ id }) => history.has(id))).toHaveLength(Object.keys(stored).length);
    for (const phone of phones) {
      await phone.restart();
      expect(phone.isSignedIn()).toBe(true);
      expect(phone.records.pendingEdits()).toEqual([]);
      expect(byId(phone.records.list(COMBINE_RUNS))).toEqual(stored);
      phone.close();
    }
    for (const [id, { made, replaced }] of history) {
      // With wrong clocks, either of two edits that knew nothing of each other may stand, but never one built upon.
      const mayStand = honestClocks ? made.slice(-1) : made.filter((value) => !replaced.includes(value));
      expect(mayStand).toContain(valueOf(stored[id]));
    }
  },
);
