import {AddressesScreen} from '../../screens/Addresses/AddressesScreen';
import {DeleteAccountScreen} from '../../screens/DeleteAccount/DeleteAccountScreen';
import {EditAddressScreen} from '../../screens/EditAddress/EditAddressScreen';
import {NotificationsScreen} from '../../screens/Notifications/NotificationsScreen';
import {NotificationSettingsScreen} from '../../screens/NotificationSettings/NotificationSettingsScreen';
import {SettingsScreen} from '../../screens/Settings/SettingsScreen';

export const accountRoutes = [
  {name: 'Settings', component: SettingsScreen, path: 'settings'},
  {name: 'Addresses', component: AddressesScreen, path: 'addresses'},
  {name: 'EditAddress', component: EditAddressScreen},
  {
    name: 'Notifications',
    component: NotificationsScreen,
    path: 'notifications',
  },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    path: 'settings/notifications',
  },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    path: 'settings/delete-account',
  },
];
