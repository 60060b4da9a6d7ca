import { createApiClient, sendRequest } from './apiClient';

export function logIn(server, { email, password }) {
  return sendRequest(server.url, 'POST', '/auth/login', { email, password });
}

export async function startSecondSession(server, member) {
  return createApiClient(server.url, { ...member, ...(await logIn(server, member)).body });
}

/** Subscribes to the member's event stream. The returned object is updated as the stream progresses. */
export async function observeEventStream(server, { accessToken }) {
  const response = await fetch(`${server.url}/events`, { headers: { Authorization: `Bearer ${accessToken}` } });
  const stream = { text: '', state: 'open' };
  response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (chunk) => void (stream.text += chunk) }))
    .then(
      () => (stream.state = 'closed'),
      () => (stream.state = 'aborted'),
    );
  return stream;
}

export function endTrial(server, { workspaceId }) {
  return server.executeSql(`UPDATE workspaces SET trial_ends_at = '2020-01-01Z' WHERE workspace_id = $1`, [
    workspaceId,
  ]);
}
