import {useNavigation} from '@react-navigation/native';

import {getErrorCode, getErrorMessage} from '../../api';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';

/** After these errors, sending the same link again cannot succeed. */
const TITLE_BY_ERROR_CODE = {
  bank_authorization_failed: 'That didn’t connect',
  bank_consent_denied: 'Nothing was shared',
  bank_state_invalid: 'This link no longer works',
};

export function ConnectionFailure({error, onRetry}) {
  const navigation = useNavigation();
  const errorCode = getErrorCode(error);
  const title = TITLE_BY_ERROR_CODE[errorCode];

  if (!title) {
    return (
      <ErrorState
        title="We couldn’t finish connecting"
        error={error}
        onRetry={onRetry}
      />
    );
  }
  return (
    <EmptyState
      icon="bank-off-outline"
      sideIcons={['lock-outline', 'link-variant-off']}
      title={title}
      message={getErrorMessage(error)}>
      {errorCode === 'bank_state_invalid' ? (
        <Button
          label="See your banks"
          onPress={() => navigation.popTo('BankConnections')}
        />
      ) : (
        <>
          <Button
            label="Try again"
            onPress={() => navigation.replace('ChooseBank')}
          />
          <Button
            variant="link"
            label="Import a statement"
            onPress={() => navigation.replace('ImportStatement')}
          />
        </>
      )}
    </EmptyState>
  );
}
