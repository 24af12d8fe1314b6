import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { API_URL } from './addresses';
import type { Phone } from './Phone';

export const PASSWORD = 'correct horse';

export function createEmail() {
  return `player-${randomUUID().slice(0, 8)}@example.com`;
}

export async function sendApiRequest(path: string, body: object) {
  const response = await fetch(API_URL + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  expect(response.ok).toBe(true);
}

/** Returns the code in message number `messageCount` that the SMTP sink has received for `email`. */
export async function waitForEmailedCode(email: string, messageCount = 1): Promise<string> {
  const readMessages = async () => (await fetch(`${API_URL}/dev/mail?to=${email}`)).json();
  await expect.poll(readMessages).toHaveLength(messageCount);
  return (await readMessages()).at(-1).code;
}

/** Creates an account through the API, and returns its address. */
export async function createAccount(email = createEmail()) {
  await sendApiRequest('/auth/sign-up', { email });
  await sendApiRequest('/auth/verify-email', {
    email,
    code: await waitForEmailedCode(email),
    password: PASSWORD,
  });
  return email;
}

export function getField(phone: Phone, name: string) {
  return phone.page.getByRole('textbox', { name, exact: true });
}

/** Fills in and submits the sign-in form, which must be open. */
export async function submitSignIn(phone: Phone, email: string, password = PASSWORD) {
  await getField(phone, 'Email').fill(email);
  await getField(phone, 'Password').fill(password);
  await phone.tapButton('Sign in');
}

export async function signIn(phone: Phone, email: string) {
  await phone.openTab('Account');
  await phone.tapButton('Sign in');
  await submitSignIn(phone, email);
  await expect(phone.getText('Up to date')).toBeVisible();
}

/** Revokes every token of the account, as a password reset on another phone does. */
export async function revokeTokens(email: string) {
  await sendApiRequest('/auth/password-reset', { email });
  const code = await waitForEmailedCode(email, 2);
  await sendApiRequest('/auth/password-reset/confirm', { email, code, password: PASSWORD });
}
