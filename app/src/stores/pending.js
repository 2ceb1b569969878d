import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createOutbox } from '../sync/outbox';
import { clock, request } from './api';
import { useSession } from './session';

const EMPTY = { ops: [], unreadable: 0 };

/** Only a mirror of the signed-in user's outbox, which does its own storing. */
export const usePending = create(() => EMPTY);

const landingListeners = new Set();
let outbox = null;

export const currentOutbox = () => outbox;

export function onLanding(listener) {
  landingListeners.add(listener);
  return () => landingListeners.delete(listener);
}

function openOutbox({ token, account }) {
  const opened = createOutbox({
    storage: AsyncStorage,
    request: (options) => request({ ...options, token }),
    clock,
    userId: account.id,
    // A reply can still arrive after its user has signed out.
    onChange: (queue) => opened === outbox && usePending.setState(queue),
    onLanded: (...landing) =>
      opened === outbox && landingListeners.forEach((hear) => hear(...landing)),
  });
  return opened;
}

/** Keeps one outbox open for whoever is signed in. Gives the function that stops it. */
export function followSession() {
  function reopen(session) {
    outbox?.close();
    usePending.setState(EMPTY);
    outbox = session?.token ? openOutbox(session) : null;
    outbox?.wake();
  }
  reopen(useSession.getState());
  const unsubscribe = useSession.subscribe((session, before) => {
    if (session.token !== before.token) reopen(session);
  });
  return () => {
    unsubscribe();
    reopen(null);
  };
}
