import type { Services } from './createServices';
import { notifyNewItems } from './inbox/notifyNewItems';

/** The body of the background task. A headless start mounts no views, so it restores the session itself. */
export async function runBackgroundSync(services: Services): Promise<boolean> {
  await services.restoreSession();
  const session = services.sessionStore.getState();
  if (session.status !== 'signed_in') return session.status === 'signed_out';
  const { syncEngine, mediaUploader } = session.memberServices;
  const hasSynced = await syncEngine.sync();
  // Also after a failed sync, because due dates pass offline; but not when the sync ended the session.
  if (services.sessionStore.getState() === session)
    await notifyNewItems(session.memberServices, services.adapters.notifications);
  // Last, because the system may end the task before a video is sent.
  return hasSynced && mediaUploader.uploadAll();
}
