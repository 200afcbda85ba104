import {useTransition} from 'react';

import {getErrorMessage} from '../api';
import {useToast} from '../components/Toast';

/** Runs a request that has no form, and shows its failure in a toast. */
export function useAction(action) {
  const showToast = useToast();
  const [isPending, startTransition] = useTransition();

  function runAction(...args) {
    startTransition(async () => {
      try {
        await action(...args);
      } catch (error) {
        showToast(getErrorMessage(error));
      }
    });
  }

  return {runAction, isPending};
}
