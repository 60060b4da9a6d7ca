import { notifyNewItems } from '@/services/inbox/notifyNewItems';
import { runBackgroundSync } from '@/services/runBackgroundSync';

jest.mock('@/services/inbox/notifyNewItems', () => ({ notifyNewItems: jest.fn() }));

it('notifies without waiting for a stalled upload', async () => {
  const memberServices = {
    syncEngine: { sync: async () => true },
    mediaUploader: { uploadAll: () => new Promise(() => undefined) },
  };
  const session = { status: 'signed_in', memberServices };

  void runBackgroundSync({ adapters: {}, restoreSession: jest.fn(), sessionStore: { getState: () => session } });
  await new Promise(setImmediate);

  expect(notifyNewItems).toHaveBeenCalledTimes(1);
});
