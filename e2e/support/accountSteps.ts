import type { Page } from '@playwright/test';
import { COMMANDS } from '../../server/src/commands';
import type { TestServer } from '../../server/tests/support/startTestServer';
import { expect } from './fixtures';
import { sentMail } from './mailbox';
import { pressButton } from './steps';

export async function waitForMailedCode(email: string) {
  const findCode = () => sentMail.findLast(({ to }) => to === email)?.text.match(/code: (\S+)/)?.[1];
  await expect.poll(findCode).toBeDefined();
  return findCode();
}

export function runOperatorCommand(server: TestServer, name: string, ...commandArguments: string[]) {
  return COMMANDS.get(name)(server.dependencies, commandArguments);
}

/** From any tab. */
export async function openSettingsRow(page: Page, rowName: RegExp) {
  await pressButton(page, 'Settings');
  await pressButton(page, rowName);
}
