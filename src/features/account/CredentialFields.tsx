import { useState, type ReactElement } from 'react';
import { MIN_PASSWORD_LENGTH } from '../../account/credentialRules';
import { FormRow, TextAction, TextField } from '../../components';
import type { TextFieldProps } from '../../components/TextField';

type CredentialFieldProps = Omit<TextFieldProps, 'label'>;

export function EmailField(props: CredentialFieldProps): ReactElement {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CodeField(props: CredentialFieldProps): ReactElement {
  return (
    <TextField
      label="Code"
      variant="subheading"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function PasswordField({
  isNew,
  ...props
}: CredentialFieldProps & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <TextField
        label="Password"
        secureTextEntry={!isVisible}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        hint={
          isNew ? `Choose a password of at least ${MIN_PASSWORD_LENGTH} characters.` : undefined
        }
        {...props}
      />
      <FormRow>
        <TextAction
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      </FormRow>
    </>
  );
}
