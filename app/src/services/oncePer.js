/** Remembers `compute`'s result for each object, for as long as that object lives. */
export function oncePer(compute) {
  const results = new WeakMap();
  return (object) => results.get(object) ?? results.set(object, compute(object)).get(object);
}
