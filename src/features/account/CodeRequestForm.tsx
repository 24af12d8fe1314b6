import type { ReactElement } from 'react';
import type { CodePurpose } from '../../account/AccountService';
import { getEmailError } from '../../account/credentialRules';
import { FormRow, FormSection, LinkRow, Page, PageFooter } from '../../components';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AccountHeader } from './AccountHeader';
import { CODE_PURPOSE_TEXT } from './codePurposeText';
import { EmailField } from './CredentialFields';
import { useAccountForm } from './useAccountForm';

interface CodeRequestFormProps {
  purpose: CodePurpose;
  initialEmail: string;
  onCodeRequested: (email: string) => void;
  onChooseSignIn: (email: string) => void;
  onBack: () => void;
}

export function CodeRequestForm({
  purpose,
  initialEmail,
  onCodeRequested,
  onChooseSignIn,
  onBack,
}: CodeRequestFormProps): ReactElement {
  const { accountService } = useRuntime();
  const { title, explanation } = CODE_PURPOSE_TEXT[purpose];
  useHardwareBack(onBack);
  const form = useAccountForm({
    rules: { email: getEmailError },
    initialEmail,
    async onSubmit({ email }) {
      await accountService.requestCode(purpose, email);
      onCodeRequested(email.trim());
    },
  });
  return (
    <Page
      footer={
        <PageFooter
          primaryAction={{ label: 'Send code', onPress: form.submitForm }}
          {...form.footerProps}
        />
      }
    >
      <AccountHeader title={title} status="Step 1 of 2" onBack={onBack} />
      <FormSection>
        <EmailField
          {...form.getFieldProps('email')}
          autoFocus
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
        />
        <FormRow label="Next">{explanation}</FormRow>
      </FormSection>
      <FormSection>
        <LinkRow
          label="Instead"
          text="Sign in with a password"
          onPress={() => onChooseSignIn(form.values.email)}
        />
      </FormSection>
    </Page>
  );
}
