import { useRef, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { CodePurpose } from '../../account/AccountService';
import { getEmailError, getPasswordError } from '../../account/credentialRules';
import { Banner, FormSection, LinkRow, Page, PageFooter } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AccountHeader } from './AccountHeader';
import { EmailField, PasswordField } from './CredentialFields';
import { useAccountForm } from './useAccountForm';

const REASON_BANNERS = {
  purchase: {
    title: 'Sign in to buy',
    message: 'A pack belongs to your account, so it follows you to any phone.',
  },
  expired: { title: 'Sign in again', message: 'Your sounds and setups are still on this phone.' },
};

export type SignInReason = keyof typeof REASON_BANNERS;

interface SignInFormProps {
  initialEmail: string;
  reason?: SignInReason;
  onChooseCode: (purpose: CodePurpose, email: string) => void;
  onSignedIn: () => void;
  onBack: () => void;
}

export function SignInForm({
  initialEmail,
  reason,
  onChooseCode,
  onSignedIn,
  onBack,
}: SignInFormProps): ReactElement {
  const { accountService } = useRuntime();
  const passwordInput = useRef<ComponentRef<typeof TextInput>>(null);
  const form = useAccountForm({
    rules: { email: getEmailError, password: getPasswordError },
    initialEmail,
    async onSubmit({ email, password }) {
      await accountService.signIn({ email, password });
      onSignedIn();
    },
  });
  return (
    <Page
      footer={
        <PageFooter
          primaryAction={{ label: 'Sign in', onPress: form.submitForm }}
          {...form.footerProps}
        />
      }
    >
      <AccountHeader title="Sign in" status="Sync and packs" onBack={onBack} />
      {reason && <Banner {...REASON_BANNERS[reason]} />}
      <FormSection>
        <EmailField
          {...form.getFieldProps('email')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <PasswordField
          {...form.getFieldProps('password')}
          ref={passwordInput}
          onSubmitEditing={form.submitForm}
        />
      </FormSection>
      <FormSection>
        <LinkRow
          label="New here"
          text="Create an account"
          onPress={() => onChooseCode('signUp', form.values.email)}
        />
        <LinkRow
          label="Forgot it"
          text="Reset your password"
          onPress={() => onChooseCode('passwordReset', form.values.email)}
        />
      </FormSection>
    </Page>
  );
}
