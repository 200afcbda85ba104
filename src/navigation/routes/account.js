import {AddressesScreen} from '../../screens/Addresses/AddressesScreen';
import {EditAddressScreen} from '../../screens/EditAddress/EditAddressScreen';
import {SettingsScreen} from '../../screens/Settings/SettingsScreen';

export const accountRoutes = [
  {name: 'Settings', component: SettingsScreen, path: 'settings'},
  {name: 'Addresses', component: AddressesScreen, path: 'addresses'},
  {name: 'EditAddress', component: EditAddressScreen},
];
