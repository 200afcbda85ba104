import {useEffect} from 'react';

import {useCreateCardSetupMutation} from '../../api';
import {ErrorState} from '../../components/ErrorState';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardPage} from './CardPage';

export function AddCardScreen({navigation}) {
  const [createCardSetup, {data: setup, error}] = useCreateCardSetupMutation();

  useEffect(() => {
    createCardSetup();
  }, [createCardSetup]);

  if (setup) {
    return <CardPage setup={setup} onClose={() => navigation.goBack()} />;
  }
  return (
    <Screen header={<ScreenHeader title="Add a card" isModal />}>
      {error ? (
        <ErrorState error={error} onRetry={createCardSetup} />
      ) : (
        <LoadingState message="Opening the card page" />
      )}
    </Screen>
  );
}
