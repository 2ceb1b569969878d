import { purge } from '../account/purge.js';
import { HOUR_MS } from '../auth/attempts.js';
import { refreshStatistics } from '../db/sqlite.js';

/** Does the chores now, and then hourly. Gives a function that stops after the round in hand. */
export async function startHousekeeping({ db, clock }, log) {
  const doChores = () =>
    purge({ db, clock })
      .then(() => refreshStatistics(db))
      .catch((err) => log.error({ err }, 'housekeeping failed'));
  let round = doChores();
  await round;
  const timer = setInterval(() => (round = doChores()), HOUR_MS).unref();
  return () => {
    clearInterval(timer);
    return round;
  };
}
