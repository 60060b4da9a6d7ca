import type { Page } from '@playwright/test';

export const USER_POSITION = { latitude: 53.7797, longitude: -1.5725, accuracy: 4 };

/** 38 m from `USER_POSITION`, on a bearing of 41°. */
export const PARKING = { lat: 53.77996, lng: -1.57212, accuracyM: 4, bayNote: 'Row C, 14' };

export async function setPosition(page: Page, position: Partial<typeof USER_POSITION> = {}) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ ...USER_POSITION, ...position });
}

/** Chromium denies every permission that a grant omits. */
export async function denyLocation(page: Page) {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}

export function setHeading(page: Page, heading: number) {
  return page.evaluate(
    (alpha) => window.dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', { alpha })),
    360 - heading,
  );
}

export function returnToForeground(page: Page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
