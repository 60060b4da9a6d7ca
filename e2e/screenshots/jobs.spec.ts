import { captureScreen, test } from '../support/screenshots';
import { getButton, selectTab } from '../support/steps';

test('approval screens', async ({ page, signInToDemo }) => {
  await signInToDemo('manager');
  await selectTab(page, 'Approvals');
  await captureScreen(page, 'jobs-approvals');
});

test('job screens', async ({ page, signInToDemo }) => {
  await signInToDemo('bodyTechnician');
  await selectTab(page, 'My jobs');
  await captureScreen(page, 'jobs-mine');
  await getButton(page, /about/).first().click();
  await captureScreen(page, 'jobs-detail');
});
