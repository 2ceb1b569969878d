/** AsyncStorage's calls over a Map. Those named in `failing` reject and change nothing. */
export function memoryStorage(entries = []) {
  const items = new Map(entries);
  const failing = new Set();
  const calls = {
    getAllKeys: () => [...items.keys()].sort(),
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, text) => void items.set(key, text),
    removeItem: (key) => void items.delete(key),
  };
  const fallible = ([name, call]) => [
    name,
    async (...args) => {
      if (failing.has(name)) throw new Error(`${name} failed`);
      return call(...args);
    },
  ];
  return { items, failing, ...Object.fromEntries(Object.entries(calls).map(fallible)) };
}
