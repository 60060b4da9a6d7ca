import type { Page } from '@playwright/test';
import { captureScreen } from './screenshots';
import { getText, pressButton } from './steps';

/** 120 characters. */
export const LONG_NAME =
  'Grand Tourneo Connect Titanium EcoBlue PowerShift seven-seat long wheelbase wheelchair-accessible conversion with a ramp';

export function scrollToText(page: Page, text: string | RegExp) {
  return getText(page, text).evaluate((element) => element.scrollIntoView());
}

export async function captureWithText(page: Page, screenName: string, text: string | RegExp) {
  await getText(page, text).waitFor();
  await captureScreen(page, screenName);
}

export async function captureSheet(page: Page, buttonName: string | RegExp, screenName: string) {
  await pressButton(page, buttonName);
  await captureScreen(page, screenName);
  await pressButton(page, 'Close');
}

export function expireWorkspace(server, { workspaceId }) {
  return server.dependencies.database.write(workspaceId, (transaction) =>
    transaction.query(`UPDATE workspaces SET status = 'expired'`),
  );
}
