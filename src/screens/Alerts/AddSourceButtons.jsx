import {useNavigation} from '@react-navigation/native';

import {useGetCapabilitiesQuery} from '../../api';
import {Button} from '../../components/Button';

/** The ways to give us transactions, as the next steps of an empty state. */
export function AddSourceButtons() {
  const navigation = useNavigation();
  const canConnect = useGetCapabilitiesQuery().data?.bankConnections;
  return (
    <>
      {canConnect && (
        <Button
          label="Connect a bank"
          onPress={() => navigation.navigate('BankConnections')}
        />
      )}
      <Button
        variant={canConnect ? 'link' : 'primary'}
        label="Import a statement"
        onPress={() => navigation.navigate('ImportStatement')}
      />
    </>
  );
}
