import type { Page } from '@playwright/test';

/** Makes every later write to the preview's storage fail, until the page reloads. */
export function fillStorage(page: Page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('the storage quota is exceeded', 'QuotaExceededError');
    };
  });
}
