import {useNavigation} from '@react-navigation/native';

import {getErrorCode, getErrorMessage} from '../api';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

function NotFoundState({message}) {
  const navigation = useNavigation();
  return (
    <EmptyState icon="magnify-close" title="It’s not here" message={message}>
      <Button label="Go back" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

export function ErrorState({
  title = 'That didn’t load',
  error,
  isRetrying,
  onRetry,
  children,
}) {
  const message = getErrorMessage(error);
  useAnnouncement(message);
  // A retry cannot restore a deleted record, so offer another way on.
  if (getErrorCode(error) === 'not_found' && !children) {
    return <NotFoundState message={message} />;
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      sideIcons={['wifi', 'refresh']}
      title={title}
      message={message}>
      <Button label="Retry" isLoading={isRetrying} onPress={() => onRetry()} />
      {children}
    </EmptyState>
  );
}
