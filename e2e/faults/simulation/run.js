import { DAY_MS } from '@wholesale/rules';
import { idIsTaken } from '../../../app/src/sync/pendingOp.js';
import { auditRun } from './audit.js';
import { clerkAt } from './clerk.js';
import { LATEST_ARRIVAL_MS } from './network.js';
import { officeActions } from './office.js';
import { createPhone, POLL_MS } from './phone.js';
import { createWorld } from './world.js';

const TRADING_MS = 150_000;
// Longer than the longest back-off and a time-out.
const CALM_MS = LATEST_ARRIVAL_MS + POLL_MS;

function createPhones(world) {
  const { owner, staff } = world.shop;
  return [
    createPhone(world, { name: 'owner', role: 'owner', contact: owner.contact }),
    createPhone(world, { name: 'staff1', role: 'staff', contact: staff[0].contact }),
    createPhone(world, { name: 'staff2', role: 'staff', contact: staff[1].contact }),
  ];
}

/** A clerk does one thing at a time. */
function whenFree(world, phone, task) {
  const { app } = phone;
  if (!app?.session || app.busy) return;
  app.busy = true;
  world.spawn(async () => {
    await task(clerkAt(world, phone));
    app.busy = false;
  });
}

function mishaps(world, phone) {
  const { random, time } = world;
  const forAWhile = (target, flag, then) => {
    target[flag] = true;
    time.setTimeout(
      () => {
        target[flag] = false;
        then?.();
      },
      random.int(5000, 60_000),
    );
  };
  const goOffline = () => {
    world.note('offline', phone.name);
    forAWhile(phone, 'offline', phone.wake);
  };
  return [
    goOffline,
    goOffline,
    phone.wake,
    () => forAWhile(phone.disk, 'full'),
    () => phone.kill('kill'),
    () => phone.signOut('sign-out'),
    () => world.server.call('POST', '/auth/sign-out', phone.token),
    () => {
      world.note('wrong clock', phone.name);
      phone.skewMs = random.pick([-400, -9, -1, 1, 30]) * DAY_MS;
    },
  ];
}

async function trade(world, phones) {
  const { random, time } = world;
  const { removeMember, decide, ...chores } = officeActions(world);
  const every = (shortest, longest, work) => {
    for (let at = 0; (at += random.int(shortest, longest)) < TRADING_MS;) time.schedule(work, at);
  };
  const perhapsOnce = (percent, work) =>
    random.chance(percent) && time.schedule(work, random.int(0, TRADING_MS));

  for (const phone of phones) {
    const ownMishaps = mishaps(world, phone);
    every(1000, 14_000, () => whenFree(world, phone, (clerk) => clerk.work()));
    every(1000, 50_000, () => random.pick(ownMishaps)());
  }
  every(1000, 25_000, () => random.pick(Object.values(chores))());
  every(1000, 30_000, decide);
  perhapsOnce(40, removeMember);
  perhapsOnce(30, () => {
    world.note('days pass');
    time.leap(random.pick([1, 9]) * DAY_MS);
  });
  await time.advance(TRADING_MS);
}

/** The faults end, and the queues must then empty with nobody's help. */
async function calmDown(world, phones) {
  const { time, server } = world;
  world.log('calm');
  world.calm = true;
  await time.advance(CALM_MS);

  // A refused draft whose late copy got through must end as that invoice, whatever is done with it.
  const isOvertaken = ({ id, refusal }) =>
    refusal && (idIsTaken(refusal) || server.issuedAt.has(id));
  for (let round = 0; round < 6; round += 1) {
    for (const phone of phones) {
      const op = phone.app?.session?.ops.find(isOvertaken);
      if (op) whenFree(world, phone, (clerk) => clerk.dealWith(op));
    }
    await time.advance(5000);
  }
  await time.advance(POLL_MS + 5000);
}

/** Plays one seed and audits it. Gives its `trace`, the events `seen`, and the `failure` if any. */
export async function simulate(seed) {
  const world = await createWorld(seed);
  await world.reporting(async () => {
    const phones = createPhones(world);
    await trade(world, phones);
    await calmDown(world, phones);
    await auditRun(world, phones);
  })();
  await world.backend.stop();
  return { trace: world.trace, seen: world.seen, failure: world.failures[0] };
}
