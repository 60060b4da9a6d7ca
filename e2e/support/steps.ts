import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

export function getButton(scope: Page | Locator, name: Name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Matches text on the front screen only: earlier screens and other tabs stay mounted behind it. */
export function getText(page: Page, text: Name) {
  return page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function pressButton(scope: Page | Locator, name: Name) {
  return getButton(scope, name).click();
}

export function selectTab(page: Page, name: Name) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.goto('/');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
  await page.getByRole('tab', { name: 'Vehicles' }).waitFor();
}

/** From the Vehicles tab; `plate` is as displayed, such as "AB12 CDE". */
export function openVehicle(page: Page, plate = 'AB12 CDE') {
  return pressButton(page, new RegExp(`^${plate}`));
}
