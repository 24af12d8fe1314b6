import type { CodePurpose } from '../../account/AccountService';

interface CodePurposeText {
  readonly title: string;
  readonly explanation: string;
  readonly codeHint: string;
  readonly submitLabel: string;
}

export const CODE_PURPOSE_TEXT: Record<CodePurpose, CodePurposeText> = {
  signUp: {
    title: 'New account',
    explanation: 'We email you a code to confirm the address. Then you choose a password.',
    codeHint: 'If this address already has an account, the email says so instead.',
    submitLabel: 'Create account',
  },
  passwordReset: {
    title: 'New password',
    explanation: 'We email you a code. A new password signs you out on your other phones.',
    codeHint: 'A code arrives only if this address has an account. Look in spam too.',
    submitLabel: 'Set password',
  },
};
