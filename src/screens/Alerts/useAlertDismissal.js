import {useDispatch} from 'react-redux';

import {api, getErrorMessage} from '../../api';
import {useToast} from '../../components/Toast';

function buildRemoval(alertId, listArgument) {
  return api.util.updateQueryData('listAlertsPages', listArgument, data => {
    data.pages.forEach(page => {
      page.items = page.items.filter(({id}) => id !== alertId);
    });
  });
}

/** Both actions take the alert off its list at once, and put it back if the request fails. */
export function useAlertDismissal() {
  const dispatch = useDispatch();
  const showToast = useToast();

  async function sendChange(request, cacheUpdate, successToast) {
    const patch = dispatch(cacheUpdate);
    const {error} = await dispatch(request);
    if (error) {
      patch.undo();
    }
    showToast(
      error
        ? {message: `That didn’t save. ${getErrorMessage(error)}`}
        : successToast,
    );
  }

  function restoreAlert({id: alertId}) {
    return sendChange(
      api.endpoints.restoreAlert.initiate({alertId}),
      buildRemoval(alertId, {isDismissed: true}),
      {message: 'Back in your alerts.'},
    );
  }

  function dismissAlert(alert, {ignoresMerchant = false} = {}) {
    return sendChange(
      api.endpoints.dismissAlert.initiate({
        alertId: alert.id,
        dismissalInput: {ignoresMerchant},
      }),
      buildRemoval(alert.id, {isDismissed: false}),
      {
        message: ignoresMerchant
          ? `We’ll ignore repeats from ${alert.merchant}.`
          : 'Alert dismissed.',
        actionLabel: 'Undo',
        onAction: () => restoreAlert(alert),
      },
    );
  }

  return {dismissAlert, restoreAlert};
}
