import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../dev/demo/accounts';
import { seedDemo } from '../../dev/demo/seedDemo';
import { expect, test as base } from './fixtures';
import { scaleText } from './scaleText';
import { signIn } from './steps';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const SETTLE_MS = 250;

// The first variant runs last, so that the test continues at the default size.
const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 }, fontScale: 1 },
  { name: 'dark-small', colorScheme: 'dark', viewport: { width: 320, height: 568 }, fontScale: 1 },
  { name: 'large-text', colorScheme: 'light', viewport: { width: 390, height: 844 }, fontScale: 2 },
] as const;

/** Adds `signInToDemo`. The tests of one worker share the demo dealership, so they should not change it much. */
export const test = base.extend<{ signInToDemo: (account: keyof typeof DEMO_ACCOUNTS) => Promise<void> }>({
  async signInToDemo({ server, page }, provide) {
    await seedDemo(server.dependencies);
    await provide((account) => signIn(page, { email: DEMO_ACCOUNTS[account].email, password: DEMO_PASSWORD }));
  },
});

async function checkAccessibility(page: Page, screenName: string) {
  // Keyboard focus of scroll containers is a browser matter; phones scroll by touch and by screen reader.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(problems, `accessibility of ${screenName}`).toEqual([]);
}

/** Saves the screen in each variant and checks its accessibility. */
export async function captureScreen(page: Page, screenName: string) {
  for (const { name, colorScheme, viewport, fontScale } of [...VARIANTS].reverse()) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await scaleText(page, fontScale);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}/${screenName}.png` });
  }
  await checkAccessibility(page, screenName);
}
