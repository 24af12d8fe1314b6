import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormRow, FormSection, Page, PageFooter, StatusLabel } from '../../components';
import { AccountHeader } from './AccountHeader';
import { LibrarySummary } from './LibrarySummary';

export function GuestAccount(): ReactElement {
  const navigation = useNavigation();
  const footer = (
    <PageFooter
      primaryAction={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      secondaryAction={{
        label: 'Create account',
        onPress: () => navigation.navigate('SignIn', { mode: 'signUp' }),
      }}
    />
  );
  return (
    <Page
      variant="tab"
      header={
        <AccountHeader
          title="Guest"
          status={<StatusLabel label="This phone only" isActive={false} />}
        />
      }
      footer={footer}
    >
      <FormSection>
        <FormRow label="Sync">
          Sign in, and the sounds and setups you have made follow you to any phone.
        </FormRow>
        <FormRow label="Packs">You need an account only to buy sound packs.</FormRow>
      </FormSection>
      <LibrarySummary />
    </Page>
  );
}
