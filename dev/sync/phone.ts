// A phone for sync tests: the app's own store, server connection and engine, with a clock, a network and a
// battery that the test controls.
import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { setTimeout as nodeTimer } from 'node:timers';
import { isAuthError } from '@supabase/supabase-js';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Role } from '@/domain/kinds';
import { openLocalStore, type Database, type LocalStore } from '@/lib/database/localStore';
import { createServer, type Server } from '@/lib/supabase/createServer';
import { createProfile, keepProfile } from '@/sync/account';
import { createEngine, type Engine } from '@/sync/engine';
import { createInvites } from '@/sync/invites';

import { newEmail, readCode, serverSetting } from '../logins';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** For `jest.useFakeTimers`: real requests still need the rest. */
export const ONLY_TIMERS = {
  doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate', 'performance', 'hrtime'],
};

/** Stands between a phone and the server. `deliver` makes the real request. */
type Network = (path: string, deliver: () => Promise<Response>, body: string) => Promise<Response>;

export const workingNetwork: Network = (_path, deliver) => deliver();
export const noNetwork = () => Promise.reject(new TypeError('Network request failed'));
export const answering =
  (pathEnding: string, answer: (deliver: () => Promise<Response>) => Promise<Response>): Network =>
  (path, deliver) =>
    path.endsWith(pathEnding) ? answer(deliver) : deliver();

// The writes and the SDK read Date.now, so it answers with the clock of the phone whose code is running.
const running = new AsyncLocalStorage<Phone>();
export const trueTime = Date.now;
Date.now = () => trueTime() + (running.getStore()?.clockError ?? 0);

// The SDK retries a failed refresh for half a minute and then logs it, by when the test has ended.
Object.assign(globalThis, {
  setTimeout: (...args: Parameters<typeof nodeTimer>) => nodeTimer(...args).unref(),
});
for (const level of ['warn', 'error'] as const) {
  const log = console[level];
  console[level] = (...args) => void (isAuthError(args[0]) || log(...args));
}

/** A lost reply that nobody read would hold its socket open. */
const fetchWhole: typeof fetch = async (input, init) => {
  const response = await fetch(input, init);
  return new Response((await response.text()) || null, response);
};

export function dataOf<Data>(outcome: { ok: true; data: Data } | { ok: false }): Data {
  if (!outcome.ok) throw new Error(`A call failed: ${JSON.stringify(outcome)}`, { cause: outcome });
  return outcome.data;
}

export async function syncInTurn(...phones: Phone[]) {
  for (const phone of phones) dataOf(await phone.sync());
}

/** The ids of the sessions that the fake gateway was asked to announce to this token. */
export async function pushesTo(token: string) {
  const response = await fetch(`${process.env.TEST_PUSH_GATEWAY_URL}?token=${token}`);
  const pushes: { data: { sessionId: string } }[] = await response.json();
  return pushes.map(({ data }) => data.sessionId);
}

export class Phone {
  readonly storage = new Map<string, string>();
  readonly requests: string[] = [];
  network = workingNetwork;
  clockError = 0;
  /** The app dies after this many more steps, each just before or after a request or a commit. */
  stepsToLive = Infinity;
  accountId = '';
  store!: LocalStore;
  server!: Server;
  engine!: Engine;
  private life = { isOver: false };
  readonly fileName = `${randomUUID()}.db`;

  private constructor(
    readonly role: Role,
    readonly email: string,
  ) {}

  static async signedIn(role: Role, { email = newEmail(), clockError = 0 } = {}) {
    const phone = new Phone(role, email);
    phone.clockError = clockError;
    await phone.launch();
    phone.accountId = await phone.signIn();
    const details = { id: phone.accountId, role, displayName: `A ${role}`, language: 'en' as const };
    await keepProfile(phone.store, dataOf(await createProfile(phone.server, details)));
    await phone.restart();
    dataOf(await phone.sync());
    return phone;
  }

  get isDead() {
    return this.life.isOver;
  }

  async signIn(email = this.email) {
    dataOf(await this.server.call((client) => client.auth.signInWithOtp({ email })));
    const token = await readCode(email);
    const { user } = dataOf(
      await this.server.call((client) => client.auth.verifyOtp({ email, token, type: 'email' })),
    );
    return user?.id ?? '';
  }

  another = (clockError = 0) => Phone.signedIn(this.role, { email: this.email, clockError });

  /** Calls one of the app's writes by this phone's clock. */
  does = <Args extends unknown[], Result>(
    write: (store: LocalStore, ...args: Args) => Result,
    ...args: Args
  ) => running.run(this, () => write(this.store, ...args));

  sync = () => running.run(this, this.engine.sync);

  rows = <Table extends SQLiteTable>(table: Table) => this.store.read((db) => db.select().from(table).all());

  /** Runs several reads and writes with no step of sync between them. */
  undisturbed<Result>(work: () => Promise<Result>) {
    const { store } = this;
    return store.write((db) => {
      const inside = async <Value>(task: (db: Database) => PromiseLike<Value>) => task(db);
      this.store = { ...store, read: inside, write: inside };
      return work().finally(() => (this.store = store));
    });
  }

  get invites() {
    const { server, store, accountId } = this;
    return createInvites({ server, store, accountId, now: Date.now }, this.sync);
  }

  async link(parent: Phone, studentId: string) {
    const link = dataOf(await this.invites.createInvite(studentId));
    dataOf(await parent.invites.redeemInvite(link.code ?? ''));
    return link.id;
  }

  /** Only the SQLite file and the stored sign-in survive. */
  async restart() {
    this.life.isOver = true;
    await this.store.close();
    await this.launch();
  }

  private async launch() {
    const life = { isOver: false };
    this.life = life;
    this.stepsToLive = Infinity;
    const step = <Result>(result?: Result) => {
      if (!life.isOver && this.stepsToLive-- <= 0) life.isOver = true;
      if (life.isOver) throw new Error('The app was killed');
      return result as Result;
    };

    const store = (this.store = await openLocalStore(this.fileName));
    this.server = createServer({
      url: serverSetting('url'),
      key: serverSetting('key'),
      storage: {
        getItem: (key) => this.storage.get(key) ?? null,
        setItem: (key, value) => void (life.isOver || this.storage.set(key, value)),
        removeItem: (key) => void (life.isOver || this.storage.delete(key)),
      },
      fetch: async (input, init) => {
        step();
        const path = new URL(String(input)).pathname;
        this.requests.push(path);
        return step(await this.network(path, () => fetchWhole(input, init), String(init?.body)));
      },
    });
    this.engine = createEngine({
      server: this.server,
      store: {
        ...store,
        write: (change) => store.write(async (db) => step(await change(db))).then((result) => step(result)),
      },
      accountId: this.accountId,
      now: Date.now,
    });
  }
}
