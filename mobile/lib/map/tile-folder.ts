import { Directory, File, Paths } from 'expo-file-system';
import type { TileFolder } from './tile-store';

export function tileFolder(): TileFolder {
  const directory = new Directory(Paths.cache, 'map-tiles');
  const file = (name: string) => new File(directory, name);
  return {
    uri: directory.uri.replace(/\/?$/, '/'),
    list: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    bytes: async (name) => file(name).bytes(),
    text: async (name) => file(name).text(),
    async write(name, content) {
      directory.create({ idempotent: true });
      file(name).write(content);
    },
    async remove(name) {
      if (file(name).exists) file(name).delete();
    },
  };
}
