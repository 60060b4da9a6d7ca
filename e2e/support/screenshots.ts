import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../dev/demo/accounts';
import { seedDemo } from '../../dev/demo/seedDemo';
import { expect, test as base } from './fixtures';
import { scaleText } from './scaleText';
import { signIn } from './steps';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const SETTLE_MS = 250;

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

// The default variant is last, so that the test continues in it.
const PHONE_VARIANTS = [
  { name: 'large-text', colorScheme: 'light', viewport: PHONE, fontScale: 2 },
  { name: 'light-small', colorScheme: 'light', viewport: SMALL_PHONE, fontScale: 1 },
  { name: 'dark-small', colorScheme: 'dark', viewport: SMALL_PHONE, fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE, fontScale: 1 },
  { name: 'light', colorScheme: 'light', viewport: PHONE, fontScale: 1 },
] as const;
const TABLET_VARIANT = {
  name: 'tablet',
  colorScheme: 'light',
  viewport: { width: 1024, height: 768 },
  fontScale: 1,
} as const;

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

interface CaptureOptions {
  includesTablet?: boolean;
  /** Scrolled into view in each variant. */
  scrollTarget?: Locator;
}

/** Saves the screen in each variant and checks its accessibility in light and in dark. */
export async function captureScreen(
  page: Page,
  screenName: string,
  { includesTablet, scrollTarget }: CaptureOptions = {},
) {
  const variants = includesTablet ? [TABLET_VARIANT, ...PHONE_VARIANTS] : PHONE_VARIANTS;
  for (const { name, colorScheme, viewport, fontScale } of variants) {
    await scaleText(page, 1);
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    if (fontScale !== 1) {
      // A grid remounts its rows after a resize, and they would miss the scaling.
      if (includesTablet) await page.waitForTimeout(SETTLE_MS);
      await scaleText(page, fontScale);
    }
    await page.waitForTimeout(SETTLE_MS);
    await scrollTarget?.scrollIntoViewIfNeeded();
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}/${screenName}.png` });
    if (name === colorScheme) await checkAccessibility(page, `${screenName} (${name})`);
  }
}
