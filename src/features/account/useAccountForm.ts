import { useState } from 'react';
import { INVALID_EMAIL_MESSAGE } from '../../account/credentialRules';
import type { PageFooterProps } from '../../components/PageFooter';
import { useAccountRequest, type AccountRequest } from './useAccountRequest';

type FieldName = 'email' | 'code' | 'password';
type FieldValues = Record<FieldName, string>;

/** The server's refusals that belong beside a field. */
const FIELD_FAILURES: Record<string, { fieldName: FieldName; message: string } | undefined> = {
  invalid_request: { fieldName: 'email', message: INVALID_EMAIL_MESSAGE },
  invalid_credentials: { fieldName: 'password', message: 'The email or password is wrong.' },
  invalid_code: {
    fieldName: 'code',
    message: 'That code is wrong or has expired. Check it, or send a new one.',
  },
};

interface AccountFormOptions {
  /** A rule for each field of the form. It returns an error message or null. */
  rules: Partial<Record<FieldName, (value: string) => string | null>>;
  initialEmail: string;
  onSubmit: (values: FieldValues) => Promise<void>;
}

export interface FieldProps {
  value: string;
  error: string | null;
  onChangeText: (value: string) => void;
}

interface AccountForm {
  values: FieldValues;
  footerProps: Pick<PageFooterProps, 'isBusy' | 'message'>;
  getFieldProps(fieldName: FieldName): FieldProps;
  submitForm(): void;
  runRequest: AccountRequest['runRequest'];
}

/** Errors appear on the first submission, and then follow the typing. */
export function useAccountForm({ rules, initialEmail, onSubmit }: AccountFormOptions): AccountForm {
  const [values, setValues] = useState<FieldValues>({
    email: initialEmail,
    code: '',
    password: '',
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { isBusy, failure, runRequest, clearFailure } = useAccountRequest();
  const knownFailure = FIELD_FAILURES[failure?.code ?? ''];
  const fieldFailure = knownFailure && knownFailure.fieldName in rules ? knownFailure : null;

  function getFieldError(fieldName: FieldName): string | null {
    if (fieldFailure?.fieldName === fieldName) {
      return fieldFailure.message;
    }
    return hasSubmitted ? rules[fieldName]?.(values[fieldName]) ?? null : null;
  }

  return {
    values,
    runRequest,
    footerProps: { isBusy, message: fieldFailure ? null : failure?.message },
    getFieldProps: fieldName => ({
      value: values[fieldName],
      error: getFieldError(fieldName),
      onChangeText(value) {
        clearFailure();
        setValues(previousValues => ({ ...previousValues, [fieldName]: value }));
      },
    }),
    submitForm() {
      setHasSubmitted(true);
      const isValid = Object.entries(rules).every(
        ([fieldName, rule]) => rule(values[fieldName as FieldName]) === null,
      );
      if (isValid) {
        void runRequest(() => onSubmit(values));
      }
    },
  };
}
