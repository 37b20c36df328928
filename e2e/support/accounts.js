import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export const PASSWORD = 'section-line-road';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Presses "Create account" or "Sign in", and sends the hosted page's form of the same name. */
export async function submitHostedForm(page, action, email) {
  const opening = page.waitForEvent('popup');
  await button(page, action).click();
  const popup = await opening;
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(popup, action).click();
  return popup;
}

async function enter(page, action, email) {
  await submitHostedForm(page, action, email);
  await expect(page.getByRole('tab', { name: 'Search' })).toHaveAttribute('aria-selected', 'true');
}

export const signIn = (page, email) => enter(page, 'Sign in', email);

/** Opens the app and signs up, ending on Search. Resolves to the new account's email. */
export async function createAccount(page) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await page.goto('/');
  await enter(page, 'Create account', email);
  return email;
}
