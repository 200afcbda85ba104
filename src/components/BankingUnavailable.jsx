import {useNavigation} from '@react-navigation/native';

import {Button} from './Button';
import {EmptyState} from './EmptyState';

/** Shown when the server has no bank configured. */
export function BankingUnavailable() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="bank-off-outline"
      sideIcons={['file-table-outline', 'bell-outline']}
      title="We can’t connect to banks yet"
      message="Import a statement instead, and we’ll check it for double charges and rising bills.">
      <Button
        label="Import a statement"
        onPress={() => navigation.navigate('ImportStatement')}
      />
    </EmptyState>
  );
}
