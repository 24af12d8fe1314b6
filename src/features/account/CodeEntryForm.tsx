import { useState, type ReactElement } from 'react';
import type { CodePurpose } from '../../account/AccountService';
import { getCodeError, getNewPasswordError } from '../../account/credentialRules';
import { FormRow, FormSection, Page, PageFooter } from '../../components';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AccountHeader } from './AccountHeader';
import { CODE_PURPOSE_TEXT } from './codePurposeText';
import { CodeField, PasswordField } from './CredentialFields';
import { useAccountForm } from './useAccountForm';

interface CodeEntryFormProps {
  purpose: CodePurpose;
  email: string;
  onSignedIn: () => void;
  onBack: () => void;
}

export function CodeEntryForm({
  purpose,
  email,
  onSignedIn,
  onBack,
}: CodeEntryFormProps): ReactElement {
  const { accountService } = useRuntime();
  const { codeHint, submitLabel } = CODE_PURPOSE_TEXT[purpose];
  const [hasResent, setHasResent] = useState(false);
  useHardwareBack(onBack);
  const form = useAccountForm({
    rules: { code: getCodeError, password: getNewPasswordError },
    initialEmail: email,
    async onSubmit(values) {
      await accountService.submitCode(purpose, values);
      onSignedIn();
    },
  });

  function resendCode(): void {
    void form.runRequest(async () => {
      await accountService.requestCode(purpose, email);
      setHasResent(true);
    });
  }

  const footer = (
    <PageFooter
      primaryAction={{ label: submitLabel, onPress: form.submitForm }}
      secondaryAction={{ label: 'New code', onPress: resendCode }}
      {...form.footerProps}
    />
  );
  return (
    <Page footer={footer}>
      <AccountHeader title="Check your email" status="Step 2 of 2" onBack={onBack} />
      <FormSection>
        <FormRow label="Email">{email}</FormRow>
        <CodeField
          {...form.getFieldProps('code')}
          autoFocus
          hint={hasResent ? 'Use the code in the newest email.' : codeHint}
        />
        <PasswordField
          {...form.getFieldProps('password')}
          isNew
          onSubmitEditing={form.submitForm}
        />
      </FormSection>
    </Page>
  );
}
