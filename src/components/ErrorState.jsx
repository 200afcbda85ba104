import {getErrorMessage} from '../api';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

export function ErrorState({
  title = 'That didn’t load',
  error,
  isRetrying,
  onRetry,
  children,
}) {
  const message = getErrorMessage(error);
  useAnnouncement(message);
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
