import {DismissedAlertsScreen} from '../../screens/Alerts/DismissedAlertsScreen';
import {ImportStatementScreen} from '../../screens/ImportStatement/ImportStatementScreen';
import {StatementsScreen} from '../../screens/Statements/StatementsScreen';
import {SubscriptionsScreen} from '../../screens/Subscriptions/SubscriptionsScreen';

export const alertRoutes = [
  {
    name: 'DismissedAlerts',
    component: DismissedAlertsScreen,
    path: 'alerts/dismissed',
  },
  {
    name: 'ImportStatement',
    component: ImportStatementScreen,
    path: 'statements/import',
  },
  {name: 'Statements', component: StatementsScreen, path: 'statements'},
  {
    name: 'Subscriptions',
    component: SubscriptionsScreen,
    path: 'subscriptions',
  },
];
