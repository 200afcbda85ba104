import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

import {ConfirmSheet} from './ConfirmSheet';

/** While `hasChanges`, asks before the screen is left. */
export function DiscardChangesSheet({hasChanges}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title="Discard your changes?"
      message="What you’ve typed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
