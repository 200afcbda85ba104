import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';

import {useToast} from '../../components/Toast';

/**
 * While `hasChanges`, leaving the screen first awaits `saveDraft`. If that fails,
 * `failureSheetProps` opens a ConfirmSheet whose confirmation discards the changes.
 */
export function useDraftOnLeave(hasChanges, saveDraft) {
  const navigation = useNavigation();
  const showToast = useToast();
  const isSavingRef = useRef(false);
  const [failure, setFailure] = useState(null);
  const [exit, setExit] = useState(null);

  usePreventRemove(hasChanges && !exit, async ({data: {action}}) => {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    showToast({message: 'Saving your draft…'});
    try {
      await saveDraft();
      showToast({message: 'Draft saved. You’ll find it in Savings.'});
      navigation.dispatch(action);
    } catch (error) {
      setFailure({action, error});
    } finally {
      isSavingRef.current = false;
    }
  });

  // Navigates after the render in which removal is no longer prevented.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  function discardChanges() {
    setFailure(null);
    navigation.dispatch(failure.action);
  }

  return {
    leaveWithoutDraft: navigate => setExit({navigate}),
    failureSheetProps: {
      isOpen: failure !== null,
      error: failure?.error,
      onConfirm: discardChanges,
      onClose: () => setFailure(null),
    },
  };
}
