import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Text} from 'react-native';

import {AppProviders} from '../../src/AppProviders';
import {BackgroundSync} from '../../src/BackgroundSync';
import {renderWithStore} from './renderWithStore';

const Stack = createNativeStackNavigator();

/**
 * Renders one screen with the app's providers. Each name in `otherRoutes` is a placeholder
 * that shows "Opened <name>"; the returned `openedRoutes` holds their names and params.
 * See renderWithStore for the other options.
 */
export async function renderScreen(
  component,
  {params, otherRoutes = [], ...options} = {},
) {
  const openedRoutes = [];

  function Root(props) {
    return (
      <AppProviders {...props}>
        <BackgroundSync persistor={props.persistor} />
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen
            name="Subject"
            component={component}
            initialParams={params}
          />
          {otherRoutes.map(name => (
            <Stack.Screen
              key={name}
              name={name}
              listeners={({route}) => ({
                focus: () => openedRoutes.push({name, params: route.params}),
              })}>
              {() => <Text>Opened {name}</Text>}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </AppProviders>
    );
  }

  return {...(await renderWithStore(Root, options)), openedRoutes};
}
