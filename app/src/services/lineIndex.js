// Finds text in many short lines. They are kept as one string, which the engine scans in native code:
// a loop over 10,000 lines is ten times as slow without a JIT, and Hermes has none.
//
// A "seeker" is `(from) => the first matching line's place, from there on`, or Infinity. It remembers
// how far it got, so `from` must never go back.

/** Takes lines that each start with a newline. Gives `(part) => a seeker` for lines that hold it. */
export function indexLines(text) {
  const starts = [];
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) starts.push(at);
  starts.push(text.length);

  return (part) => {
    let place = -1;
    return (from) => {
      if (place >= from) return place;
      const at = text.indexOf(part, starts[from]);
      place = at < 0 ? Infinity : from;
      while (starts[place + 1] <= at) place += 1;
      return place;
    };
  };
}

export const anyOf = (seekers) => (from) => Math.min(...seekers.map((seek) => seek(from)));

export const allOf = (seekers) => (from) => {
  let [tried, place] = [null, from];
  while (place !== tried && place < Infinity) {
    tried = place;
    for (const seek of seekers) place = Math.max(place, seek(tried));
  }
  return place;
};
