import { memoryStorage } from '../../../app/src/sync/testing/memoryStorage.js';

export const DISK_FAULTS = [
  'full storage',
  'failed read',
  'failed removal',
  'kill before a write',
  'kill after a write',
];

const FAILURES = {
  getAllKeys: 'failed read',
  getItem: 'failed read',
  setItem: 'full storage',
  removeItem: 'failed removal',
};

/** A phone's storage. Like AsyncStorage, it takes time and serves its calls in order. */
export function createDisk(world, name) {
  const { random, time } = world;
  const memory = memoryStorage();
  let freeAt = 0;

  async function serve(life, call, args, { resolve, reject }) {
    if (!life.alive) return;
    const isWrite = call === 'setItem' || call === 'removeItem';
    const kill =
      isWrite && world.goesWrong('kill') && `kill ${random.pick(['before', 'after'])} a write`;
    if (kill) {
      if (kill === 'kill after a write') await memory[call](...args);
      life.kill(kill);
    } else if ((disk.full && call === 'setItem') || world.goesWrong('disk')) {
      world.note(FAILURES[call], name);
      disk.lostAWrite ||= isWrite;
      reject(new Error(FAILURES[call]));
    } else {
      resolve(await memory[call](...args));
    }
  }

  const queued =
    (life, call) =>
    (...args) =>
      new Promise((resolve, reject) => {
        freeAt = Math.max(freeAt, time.elapsed()) + random.int(1, 30);
        time.schedule(() => serve(life, call, args, { resolve, reject }), freeAt - time.elapsed());
      });

  const disk = {
    full: false,
    lostAWrite: false,
    /** The storage as one run of the app has it. Once that run is killed, no call returns. */
    openFor: (life) =>
      Object.fromEntries(Object.keys(FAILURES).map((call) => [call, queued(life, call)])),
  };
  return disk;
}
