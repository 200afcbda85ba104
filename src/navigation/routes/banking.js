import {BankCallbackScreen} from '../../screens/BankCallback/BankCallbackScreen';
import {BankConnectionsScreen} from '../../screens/BankConnections/BankConnectionsScreen';
import {ChooseBankScreen} from '../../screens/ChooseBank/ChooseBankScreen';

export const bankingRoutes = [
  {name: 'BankConnections', component: BankConnectionsScreen, path: 'banks'},
  {name: 'ChooseBank', component: ChooseBankScreen, path: 'banks/choose'},
  {
    name: 'BankCallback',
    component: BankCallbackScreen,
    path: 'bank-callback',
    getId: ({params}) => params?.state,
  },
];
