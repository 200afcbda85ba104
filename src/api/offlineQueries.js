/**
 * The queries behind the screens that open offline. They stay subscribed while signed in,
 * because tabs mount lazily and RTK Query drops an unsubscribed entry when it is invalidated.
 * `queryArgs` must equal the screen's own, so that both use one cache entry.
 */
export const OFFLINE_QUERIES = [
  {endpointName: 'getAccount'},
  {endpointName: 'getAlertSummary'},
  {endpointName: 'getBasket'},
  {endpointName: 'getCapabilities'},
  {endpointName: 'getFeeRates'},
  {endpointName: 'getNotificationPreferences'},
  {endpointName: 'getPaymentSettings'},
  {endpointName: 'getSavings'},
  {endpointName: 'getStore'},
  {endpointName: 'listAddresses'},
  {endpointName: 'listAlertsPages', queryArgs: {isDismissed: false}},
  {endpointName: 'listCheckoutsPages', queryArgs: {}},
  {endpointName: 'listNotificationsPages', queryArgs: {}},
  {endpointName: 'listOrdersPages', queryArgs: {}},
  {endpointName: 'listTasksPages', queryArgs: {type: 'bill'}},
  {endpointName: 'listTasksPages', queryArgs: {type: 'cancellation'}},
  {endpointName: 'listTasksPages', queryArgs: {type: 'dispute'}},
];
