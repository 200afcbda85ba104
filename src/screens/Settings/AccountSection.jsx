import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {
  maxLengths,
  useRequestEmailVerificationMutation,
  useUpdateAccountMutation,
} from '../../api';
import {EditFieldSheet} from '../../components/EditFieldSheet';
import {ListRow} from '../../components/ListRow';
import {useToast} from '../../components/Toast';
import {formatAddress} from '../../utils/addresses';
import {emailRules, nameRules} from '../../utils/validation';
import {Section} from './Section';

export function AccountSection({account}) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [editedField, setEditedField] = useState(null);
  const [updateAccount] = useUpdateAccountMutation();
  const [requestEmailVerification] = useRequestEmailVerificationMutation();

  async function sendVerificationLink(email) {
    await requestEmailVerification({emailInput: {email}}).unwrap();
    showToast({message: `We’ve sent a link to ${email}.`});
  }

  return (
    <Section title="Account">
      <ListRow
        icon="account-outline"
        title="Name"
        subtitle={account.name}
        onPress={() => setEditedField('name')}
      />
      {account.email ? (
        <ListRow icon="email-outline" title="Email" subtitle={account.email} />
      ) : (
        <ListRow
          icon="email-alert-outline"
          tone="warning"
          title="Email not confirmed"
          subtitle={account.pendingEmail}
          onPress={() => setEditedField('email')}
        />
      )}
      {account.phone && (
        <ListRow icon="cellphone" title="Mobile" subtitle={account.phone} />
      )}
      <ListRow
        icon="map-marker-outline"
        title="Addresses"
        subtitle={formatAddress(account.defaultAddress)}
        onPress={() => navigation.navigate('Addresses')}
      />
      <ListRow
        icon="bell-outline"
        title="Notification choices"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <EditFieldSheet
        isOpen={editedField === 'name'}
        title="Your name"
        kind="name"
        label="Full name"
        value={account.name}
        maxLength={maxLengths.AccountInput.name}
        rules={nameRules}
        submitLabel="Save"
        onSave={name => updateAccount({accountInput: {name}}).unwrap()}
        onClose={() => setEditedField(null)}
      />
      <EditFieldSheet
        isOpen={editedField === 'email'}
        title="Confirm your email"
        kind="email"
        label="Email address"
        hint="Open the link on this phone."
        value={account.pendingEmail ?? ''}
        rules={emailRules}
        submitLabel="Send me a link"
        onSave={sendVerificationLink}
        onClose={() => setEditedField(null)}
      />
    </Section>
  );
}
