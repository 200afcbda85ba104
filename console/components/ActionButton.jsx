import {useIsOffline} from '../../src/hooks/useIsOffline';
import {useAction} from '../hooks/useAction';
import {Button} from './Button';

/** A button that sends a request. `onAction` returns its promise. */
export function ActionButton({onAction, ...props}) {
  const {runAction, isPending} = useAction(onAction);
  const isOffline = useIsOffline();
  return (
    <Button
      isBusy={isPending}
      disabled={isOffline}
      onClick={() => runAction()}
      {...props}
    />
  );
}
