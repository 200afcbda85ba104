// A route is a Stack.Screen's props, with a `path` if a link can open it.
import {AccountLoadingScreen} from '../../screens/AccountLoading/AccountLoadingScreen';
import {CheckEmailScreen} from '../../screens/CheckEmail/CheckEmailScreen';
import {ConfirmEmailScreen} from '../../screens/ConfirmEmail/ConfirmEmailScreen';
import {PhoneCodeScreen} from '../../screens/PhoneCode/PhoneCodeScreen';
import {ProfileSetupScreen} from '../../screens/ProfileSetup/ProfileSetupScreen';
import {SignInLinkScreen} from '../../screens/SignInLink/SignInLinkScreen';
import {WelcomeScreen} from '../../screens/Welcome/WelcomeScreen';
import {TabNavigator} from '../TabNavigator';
import {accountRoutes} from './account';
import {alertRoutes} from './alerts';
import {assistantRoutes} from './assistant';
import {bankingRoutes} from './banking';
import {billRoutes} from './bills';
import {dealRoutes} from './deals';
import {feeRoutes} from './fees';
import {orderRoutes} from './orders';
import {productRoutes} from './products';
import {shoppingRoutes} from './shopping';
import {taskRoutes} from './tasks';
import {tasteRoutes} from './taste';

const signInLinkRoute = {
  name: 'SignInLink',
  component: SignInLinkScreen,
  path: 'sign-in',
  getId: ({params}) => params?.token,
};
const confirmEmailRoute = {
  name: 'ConfirmEmail',
  component: ConfirmEmailScreen,
  path: 'confirm-email',
};

/** The routes that exist at each stage of an account. The first one opens. */
export const routesByStage = {
  signedOut: [
    {name: 'Welcome', component: WelcomeScreen},
    {name: 'CheckEmail', component: CheckEmailScreen},
    {name: 'PhoneCode', component: PhoneCodeScreen},
    signInLinkRoute,
  ],
  loadingAccount: [{name: 'AccountLoading', component: AccountLoadingScreen}],
  profileSetup: [
    {name: 'ProfileSetup', component: ProfileSetupScreen},
    signInLinkRoute,
    confirmEmailRoute,
  ],
  signedIn: [
    {name: 'Tabs', component: TabNavigator},
    signInLinkRoute,
    confirmEmailRoute,
    ...accountRoutes,
    ...assistantRoutes,
    ...productRoutes,
    ...tasteRoutes,
    ...feeRoutes,
    ...orderRoutes,
    ...shoppingRoutes,
    ...taskRoutes,
    ...billRoutes,
    ...dealRoutes,
    ...bankingRoutes,
    ...alertRoutes,
  ],
};
