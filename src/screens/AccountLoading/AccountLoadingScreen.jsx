import {useDispatch} from 'react-redux';

import {useGetAccountQuery} from '../../api';
import {Button} from '../../components/Button';
import {ErrorState} from '../../components/ErrorState';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {signOut} from '../../store/signOut';

/** Shown between signing in and the account's first load. */
export function AccountLoadingScreen() {
  const dispatch = useDispatch();
  const {error, isFetching, refetch} = useGetAccountQuery();
  return (
    <Screen offlineMessage="You’re offline. Reconnect to open your account.">
      {error ? (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch}>
          <Button
            variant="link"
            label="Sign out"
            onPress={() => dispatch(signOut())}
          />
        </ErrorState>
      ) : (
        <LoadingState message="Signing you in…" />
      )}
    </Screen>
  );
}
