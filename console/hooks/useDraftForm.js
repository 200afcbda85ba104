import {useEffect, useMemo} from 'react';
import {useForm} from 'react-hook-form';
import {useSelector, useStore} from 'react-redux';

import {selectUserId} from '../../src/store/sessionSlice';
import {draftChanged, draftCleared, selectDraft} from '../store/draftsSlice';

/**
 * A form whose edited fields survive live updates, navigation and reloads until
 * `clearDraft` resets it. Fields that have not been edited follow `defaultValues`.
 */
export function useDraftForm(formId, defaultValues) {
  const store = useStore();
  const key = `${useSelector(selectUserId)}/${formId}`;
  // Compared as text, because callers build the object on each render.
  const defaultsJson = JSON.stringify(defaultValues);
  const values = useMemo(
    () => ({
      ...JSON.parse(defaultsJson),
      ...selectDraft(store.getState(), key),
    }),
    [defaultsJson, key, store],
  );
  const form = useForm({values});

  useEffect(() => {
    const {unsubscribe} = form.watch((currentValues, {name, type}) => {
      if (type === 'change') {
        store.dispatch(draftChanged({key, name, value: currentValues[name]}));
      }
    });
    return unsubscribe;
  }, [form, key, store]);

  function clearDraft(nextValues = defaultValues) {
    store.dispatch(draftCleared(key));
    form.reset(nextValues);
  }

  return {form, clearDraft};
}
