import { useState } from 'react';
import { createStore } from 'zustand';

/** State that redraws only the parts that read it with `useStore`, and not the screen that owns it. */
export const useLocalStore = (initial) => useState(() => createStore(() => initial))[0];
