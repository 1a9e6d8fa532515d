export function createTestExportServices() {
  const fileNames = new Set();
  return {
    exportFiles: {
      fileNames,
      async createFile(name) {
        fileNames.add(name);
        return { write: async () => undefined, close: async () => undefined };
      },
      shareFile: jest.fn(async () => undefined),
      deleteFiles: async () => fileNames.clear(),
    },
  };
}
