import { Directory, File, Paths } from 'expo-file-system';

import type { FileArea, FileStore } from '@/types/media';

/** Where expo-image-picker and expo-image-manipulator leave their copies of a photo. */
const TEMPORARY_PHOTO_DIRECTORIES = ['ImagePicker', 'ImageManipulator'];

/** Resolved on each use: iOS moves the app's container between installs, so no URI is stored. */
function getDirectory(area: FileArea): Directory {
  const directory =
    area === 'outbox'
      ? new Directory(Paths.document, 'outbox')
      : new Directory(Paths.cache, 'media');
  directory.create({ idempotent: true });
  return directory;
}

export const deviceFileStore: FileStore = {
  readBytes: (uri) => new File(uri).bytes(),

  async writeFile(area, name, bytes) {
    const file = new File(getDirectory(area), name);
    file.write(bytes);
    return file.uri;
  },

  async findFileUri(area, name) {
    const file = new File(getDirectory(area), name);
    return file.exists ? file.uri : null;
  },

  async deleteFile(area, name) {
    const file = new File(getDirectory(area), name);
    if (file.exists) file.delete();
  },

  async listFiles(area) {
    return getDirectory(area)
      .list()
      .filter((entry) => entry instanceof File)
      .map(({ name, size, lastModified }) => ({ name, size, modifiedAt: lastModified ?? 0 }));
  },

  async clearArea(area) {
    const temporaryDirectories = area === 'cache' ? TEMPORARY_PHOTO_DIRECTORIES : [];
    const directories = temporaryDirectories.map((name) => new Directory(Paths.cache, name));
    for (const directory of [getDirectory(area), ...directories]) {
      if (directory.exists) directory.delete();
    }
  },
};
