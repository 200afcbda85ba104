import {mdiCloudAlertOutline} from '@mdi/js';

import {getErrorMessage} from '../api';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

export function ErrorState({error, isRetrying, onRetry}) {
  return (
    <EmptyState
      role="alert"
      icon={mdiCloudAlertOutline}
      tone="accent"
      title="That didn’t load"
      message={getErrorMessage(error)}>
      <Button isBusy={isRetrying} onClick={() => onRetry()}>
        Retry
      </Button>
    </EmptyState>
  );
}
