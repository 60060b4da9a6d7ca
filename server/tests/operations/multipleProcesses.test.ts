import { expect, it } from 'vitest';
import { logIn, observeEventStream } from '../support/accountRequests';
import { createDealership } from '../support/createDealership';
import { inviteManager } from './support/requests';
import { setUpDeployment } from './support/setUpDeployment';

const { database, smtpServer, startApi, startWorker } = await setUpDeployment();

it('delivers an event to a stream on another API process', async () => {
  const [firstApi, secondApi] = await Promise.all([startApi(), startApi()]);
  const { admin, checkIn } = await createDealership(firstApi);
  const stream = await observeEventStream(secondApi, admin);

  await checkIn();

  await expect.poll(() => stream.text).toContain('event: change');
});

it('shares the failed login limit between API processes', async () => {
  const apis = await Promise.all([startApi(), startApi()]);
  const statuses = [];

  for (let index = 0; index < 12; index++)
    statuses.push((await logIn(apis[index % 2], { email: 'unknown@example.com', password: 'wrong-password' })).status);

  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});

it('sends each mail once with two workers', async () => {
  const [api] = await Promise.all([startApi(), startWorker(), startWorker()]);
  const { admin } = await createDealership(api);

  const emails = await Promise.all(Array.from({ length: 30 }, () => inviteManager(admin)));
  await database.waitForEmptyTaskQueue();

  expect(emails.map((email) => smtpServer.listMessages(email).length)).toEqual(Array(30).fill(1));
});
