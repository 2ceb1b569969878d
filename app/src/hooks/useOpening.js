import { useEffect, useState } from 'react';

/**
 * Runs `open`, which resolves with the function that closes what it opened, and gives
 * `{ ready, error, retry }`. `open` must keep its identity between renders.
 */
export function useOpening(open) {
  const [state, setState] = useState({ tries: 0 });
  const { tries } = state;
  useEffect(() => {
    let current = true;
    const opening = open().then(
      (close) => {
        if (current) setState({ tries, ready: true });
        return close;
      },
      (error) => void (current && setState({ tries, error })),
    );
    return () => {
      current = false;
      opening.then((close) => close?.());
    };
  }, [open, tries]);
  return { ...state, retry: () => setState({ tries: tries + 1 }) };
}
