import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';

import {useGetAccountQuery} from '../api';
import {selectSessionToken} from '../store/sessionSlice';
import {OpenPathContext} from './OpenPathContext';
import {routesByStage} from './routes';
import {useIncomingLinks} from './useIncomingLinks';

const Stack = createNativeStackNavigator();

function getStage(sessionToken, account) {
  if (!sessionToken) {
    return 'signedOut';
  }
  if (!account) {
    return 'loadingAccount';
  }
  return account.isProfileComplete ? 'signedIn' : 'profileSetup';
}

export function RootNavigator() {
  const sessionToken = useSelector(selectSessionToken);
  const {currentData: account} = useGetAccountQuery(undefined, {
    skip: !sessionToken,
  });
  const stage = getStage(sessionToken, account);

  const openPath = useIncomingLinks();

  return (
    <OpenPathContext value={openPath}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {/* A new key closes every screen, including those that two stages share. */}
        <Stack.Group navigationKey={stage}>
          {routesByStage[stage].map(({name, component, options, getId}) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={options}
              getId={getId}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </OpenPathContext>
  );
}
