import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {Button} from '../../components/Button';
import {FormLayout} from '../../components/FormLayout';
import {Headline} from '../../components/Headline';
import {ReadOnlyBanner} from '../../components/ReadOnlyBanner';
import {TextField} from '../../components/TextField';
import {useBankAuthorization} from '../../hooks/useBankAuthorization';
import {useIsOffline} from '../../hooks/useIsOffline';
import {InstitutionOptions} from './InstitutionOptions';

function normalizeName(name) {
  return name.toLowerCase().replace(/[\s&'’.-]/g, '');
}

export function InstitutionForm({institutions}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {openConsentPage, isOpening} = useBankAuthorization();
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const matches = institutions.filter(({name}) =>
    normalizeName(name).includes(normalizeName(searchText)),
  );
  const hasSelection = matches.some(({id}) => id === selectedId);

  async function handleContinue() {
    if (await openConsentPage(selectedId)) {
      navigation.popTo('BankConnections');
    }
  }

  return (
    <FormLayout
      actions={
        <Button
          label="Continue to your bank"
          trailingIcon="open-in-new"
          isLoading={isOpening}
          isDisabled={isOffline || !hasSelection}
          onPress={handleContinue}
        />
      }>
      <Headline
        title="Who do you bank with?"
        subtitle="Your bank will ask you to share your account details and transactions. We read them for 90 days, or until you disconnect."
      />
      <TextField
        label="Search banks"
        isLabelHidden
        icon="magnify"
        placeholder="Search banks"
        autoCorrect={false}
        returnKeyType="search"
        value={searchText}
        onChangeText={setSearchText}
      />
      <InstitutionOptions
        institutions={matches}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      <ReadOnlyBanner />
    </FormLayout>
  );
}
