import type { Page } from '@playwright/test';
import { pressButton } from './steps';

export async function chooseStockFile(page: Page, name: string, content: Buffer | string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (another )?file$|Change file/);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
