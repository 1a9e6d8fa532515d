import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportServices } from '@/types/export';

/** The cache directory is excluded from backups, and the share sheet can read it. */
const getDirectory = () => new Directory(Paths.cache, 'export');

export function createExportServices(): ExportServices {
  return {
    exportFiles: {
      async createFile(name) {
        const file = new File(getDirectory(), name);
        file.create({ intermediates: true, overwrite: true });
        const handle = file.open(FileMode.WriteOnly);
        return {
          write: async (bytes) => handle.writeBytes(bytes),
          close: async () => handle.close(),
        };
      },

      shareFile: (name) =>
        shareAsync(new File(getDirectory(), name).uri, {
          mimeType: 'application/zip',
          UTI: 'public.zip-archive',
        }),

      async deleteFiles() {
        const directory = getDirectory();
        if (directory.exists) directory.delete();
      },
    },
  };
}
