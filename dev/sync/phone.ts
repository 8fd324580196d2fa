// A phone for sync tests: the app's own store, server connection and engine, with a clock, a network and a
// battery that the test controls.
import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Role } from '@/domain/kinds';
import { openLocalStore, type LocalStore } from '@/lib/database/localStore';
import { createServer, type Server } from '@/lib/supabase/createServer';
import { createProfile, keepProfile } from '@/sync/account';
import { createEngine, type Engine } from '@/sync/engine';
import { createInvites } from '@/sync/invites';

import { newEmail, readCode, serverSetting } from '../logins';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Stands between a phone and the server. `deliver` makes the real request. */
type Network = (path: string, deliver: () => Promise<Response>, body: string) => Promise<Response>;

export const workingNetwork: Network = (_path, deliver) => deliver();
export const noNetwork = () => Promise.reject(new TypeError('Network request failed'));

// The writes and the SDK read Date.now, so it answers with the clock of the phone whose code is running.
const running = new AsyncLocalStorage<Phone>();
export const trueTime = Date.now;
Date.now = () => trueTime() + (running.getStore()?.clockError ?? 0);

export function dataOf<Data>(outcome: { ok: true; data: Data } | { ok: false }): Data {
  if (!outcome.ok) throw new Error(`A call failed: ${JSON.stringify(outcome)}`, { cause: outcome });
  return outcome.data;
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
  private readonly fileName = `${randomUUID()}.db`;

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
        return step(await this.network(path, () => fetch(input, init), String(init?.body)));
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
