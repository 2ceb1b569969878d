import { waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';

/** Every file that the app keeps. */
export const keptFiles = (folder = Paths.document) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? keptFiles(entry) : entry));

export const fileHolding = (text) => keptFiles().find((file) => file.textSync().includes(text));

export const untilCached = (...texts) =>
  waitFor(() => expect(texts.filter((text) => !fileHolding(text))).toEqual([]));
