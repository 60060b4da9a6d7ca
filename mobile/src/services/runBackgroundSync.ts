import type { Services } from './createServices';

/** The body of the background task. A headless start mounts no views, so it restores the session itself. */
export async function runBackgroundSync(services: Services): Promise<boolean> {
  await services.restoreSession();
  const session = services.sessionStore.getState();
  if (session.status !== 'signed_in') return session.status === 'signed_out';
  return session.memberServices.syncOnce();
}
