import assert from 'node:assert/strict';
import { Refusal } from '@wholesale/rules';
import { createClock } from '../../../app/src/services/clock.js';
import { createTransport, UnknownOutcome } from '../../../app/src/services/transport.js';
import { refreshBooks } from '../../../app/src/sync/books.js';
import { StorageFailure } from '../../../app/src/sync/opStorage.js';
import { createOutbox } from '../../../app/src/sync/outbox.js';
import { lostRightToBill } from '../../../app/src/sync/pendingOp.js';
import { createDisk } from './disk.js';
import { faultyFetch } from './network.js';
import { auditShownFigures } from './shown-figures.js';

export const POLL_MS = 15_000;

/** For a `catch`: the app shows these errors and carries on. Any other is a bug. */
export function tolerate(error) {
  const expected = [Refusal, UnknownOutcome, StorageFailure];
  if (!expected.some((kind) => error instanceof kind)) throw error;
}

const readJson = (storage, key) => storage.getItem(key).then(JSON.parse, () => null);

/** One signed-in user's outbox and books, put together as the app does it. */
function openSession(world, phone, app) {
  const { token } = phone;
  const businessId = world.business.id;
  const session = { open: true, ops: [], cache: null };

  session.request = (options) =>
    // The network keeps the time-out in virtual time, so the transport's real timer has no work.
    app.transport({ ...options, token, businessId, timeoutMs: 0 }).catch((error) => {
      if (error.code === 'not_signed_in' && session.open) phone.signOut('401');
      throw error;
    });

  const requireOpen = () => assert.ok(session.open, 'A closed outbox reached the screen');
  session.outbox = createOutbox({
    storage: app.storage,
    request: session.request,
    clock: app.clock,
    userId: phone.name,
    timers: app.timers,
    onChange: world.reporting(({ ops }) => {
      requireOpen();
      session.ops = ops;
      auditShownFigures(world, phone, session);
    }),
    onLanded: world.reporting((op, invoice) => {
      requireOpen();
      if (invoice) phone.heardIssued.set(op.id, op.draft);
    }),
  });

  async function refresh() {
    // A request is handled whole, so a list's version is exactly that of its rows.
    const readAt = {};
    async function get(path) {
      const page = await session.request({ path });
      if (path.startsWith('/products')) readAt.products = page.version;
      readAt.parties = page.version;
      return page;
    }
    const before = session.cache?.books;
    const source = { outbox: session.outbox, get, businessId, withParties: true };
    const books = await refreshBooks(source, before);
    if (!session.open || books === before) return;
    session.cache = { books, readAt, isFirstCopy: !before };
    auditShownFigures(world, phone, session);
    await app.storage.setItem('cache', JSON.stringify(session.cache)).catch(() => {});
  }

  async function poll() {
    if (!session.open) return;
    await refresh().catch((error) => {
      tolerate(error);
      if (lostRightToBill(error)) session.cache = null;
    });
    app.timers.setTimeout(() => world.spawn(poll), POLL_MS);
  }

  world.spawn(async () => {
    session.outbox.wake();
    session.cache = await readJson(app.storage, 'cache');
    await poll();
  });
  return session;
}

/** A phone outlives its `app`, one run of the program, and an app outlives its `session`. */
export function createPhone(world, { name, role, contact }) {
  const { random, time } = world;
  const disk = createDisk(world, name);

  async function signIn(app) {
    phone.token ??= (await world.backend.signIn(contact)).token;
    app.session = openSession(world, phone, app);
  }
  const signInAfter = (app, ms) => time.schedule(() => app.alive && signIn(app), ms);

  async function start() {
    const app = { alive: true, kill: phone.kill, session: null, form: null, busy: false };
    phone.app = app;
    app.storage = disk.openFor(app);
    app.timers = {
      setTimeout: (work, ms) => time.setTimeout(() => app.alive && work(), ms),
      clearTimeout: time.clearTimeout,
    };
    app.clock = createClock({ storage: app.storage, phoneNow: () => time.now() + phone.skewMs });
    const fetch = faultyFetch(world, phone, app);
    app.transport = createTransport({ baseUrl: '', fetch, clock: app.clock });
    await app.clock.restore().catch(() => {});
    app.form = await readJson(app.storage, 'form');
    signInAfter(app, 0);
  }

  const phone = {
    name,
    role,
    contact,
    token: null,
    disk,
    app: null,
    offline: false,
    skewMs: 0,
    heardIssued: new Map(),
    mayHaveForgotten: new Set(),

    /** At start, on reconnecting and on returning to the foreground. */
    wake: () => void (phone.app?.session && phone.app.session.outbox.wake()),

    kill(cause) {
      if (!phone.app) return;
      world.note(cause, name);
      phone.app.alive = false;
      phone.app = null;
      if (disk.lostAWrite) phone.mayHaveForgotten = new Set(phone.heardIssued.keys());
      time.setTimeout(() => world.spawn(start), random.int(100, 8000));
    },

    signOut(cause) {
      const { app } = phone;
      if (!app?.session) return;
      world.note(cause, name);
      app.session.open = false;
      app.session.outbox.close();
      app.session = null;
      phone.token = null;
      if (disk.lostAWrite) phone.mayHaveForgotten = new Set(phone.heardIssued.keys());
      app.storage.removeItem('cache').catch(() => {});
      signInAfter(app, random.int(1000, 8000));
    },
  };
  world.spawn(start);
  return phone;
}
