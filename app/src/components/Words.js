import { createContext, use } from 'react';

/**
 * Hands strings to the `Word`s of a memoised layout. A change then redraws only those strings, and
 * none of the views, texts and buttons around them.
 */
export const Words = createContext();

export const Word = ({ of }) => use(Words)[of];
