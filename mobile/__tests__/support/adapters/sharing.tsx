export function createSharingAdapters() {
  return {
    sharing: {
      downloadFile: jest.fn(async ({ fileName }) => ({
        ok: true,
        file: { uri: `file:///cache/${fileName}`, name: fileName },
      })),
      shareFile: jest.fn().mockResolvedValue(undefined),
      deleteCachedFiles: jest.fn().mockResolvedValue(undefined),
    },
  };
}
