import {CompareDealsScreen} from '../../screens/CompareDeals/CompareDealsScreen';
import {ContractRemindersScreen} from '../../screens/ContractReminders/ContractRemindersScreen';

export const dealRoutes = [
  {name: 'CompareDeals', component: CompareDealsScreen, path: 'deals'},
  {
    name: 'ContractReminders',
    component: ContractRemindersScreen,
    path: 'reminders',
  },
];
