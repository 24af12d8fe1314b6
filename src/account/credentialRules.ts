import { z } from 'zod';

const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const INVALID_EMAIL_MESSAGE = 'That does not look like an email address.';

// These return the message to show beside the field, or null. The server normalises what it accepts.

export function getEmailError(email: string): string | null {
  if (email.trim() === '') {
    return 'Enter your email address.';
  }
  return z.regexes.unicodeEmail.test(email.trim()) ? null : INVALID_EMAIL_MESSAGE;
}

export function getCodeError(code: string): string | null {
  const digitCount = code.normalize('NFKC').replace(/\D/g, '').length;
  return digitCount === CODE_LENGTH ? null : `Enter the ${CODE_LENGTH} digits from the email.`;
}

export function getPasswordError(password: string): string | null {
  if (password === '') {
    return 'Enter your password.';
  }
  return Array.from(password).length > MAX_PASSWORD_LENGTH
    ? `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`
    : null;
}

export function getNewPasswordError(password: string): string | null {
  return Array.from(password).length < MIN_PASSWORD_LENGTH
    ? `Use at least ${MIN_PASSWORD_LENGTH} characters.`
    : getPasswordError(password);
}
