// Files, because Android's AsyncStorage holds about 2 MB a row and a large catalogue is twice that.
// They are in the documents folder, since the system may empty the cache folder while offline.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'offline');
const fileOf = (key) => new File(folder(), key);

export const cacheStorage = {
  async getItem(key) {
    const file = fileOf(key);
    return file.exists ? file.text() : null;
  },
  /** Written beside the old copy and moved over it, so that a kill leaves one of them whole. */
  async setItem(key, text) {
    folder().create({ idempotent: true });
    const partial = fileOf(`${key}.partial`);
    partial.create({ overwrite: true });
    partial.write(text);
    await partial.move(fileOf(key), { overwrite: true });
  },
  async removeItem(key) {
    const file = fileOf(key);
    if (file.exists) file.delete();
  },
  getAllKeys: async () =>
    folder().exists
      ? folder()
          .list()
          .map((file) => file.name)
      : [],
};
