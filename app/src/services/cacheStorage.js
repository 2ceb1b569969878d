// Files, because Android's AsyncStorage holds about 2 MB a row and a large catalogue is twice that.
// They are in the documents folder, since the system may empty the cache folder while offline.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'offline');

/** The settled copy, and the place where its replacement is written. */
const filesOf = (key) => [key, `${key}.next`].map((name) => new File(folder(), name));

function deleteIfPresent(file) {
  if (file.exists) file.delete();
}

export const cacheStorage = {
  /** A move first deletes its target, so a kill can leave only the replacement. */
  async getItem(key) {
    const file = filesOf(key).find(({ exists }) => exists);
    return file ? file.text() : null;
  },
  async setItem(key, text) {
    const [settled, next] = filesOf(key);
    folder().create({ idempotent: true });
    try {
      next.create({ overwrite: true });
      next.write(text);
    } catch (error) {
      // On a full phone, half a catalogue would take the room that unsent bills need.
      deleteIfPresent(next);
      throw error;
    }
    await next.move(settled, { overwrite: true });
  },
  removeItem: async (key) => filesOf(key).forEach(deleteIfPresent),
  async getAllKeys() {
    const files = folder().exists ? folder().list() : [];
    return files.map((file) => file.name);
  },
};
