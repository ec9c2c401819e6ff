export const createFakeSharing = () => ({
  shareText: jest.fn().mockResolvedValue(undefined),
  shareFile: jest.fn().mockResolvedValue(undefined),
  deleteSharedFiles: jest.fn(),
});
