import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {openTab} from '../../navigation/openTab';
import {spacing} from '../../theme';

const LINKS_BY_DESTINATION = {
  savings: {label: 'Open Savings', tabName: 'Savings'},
  orders: {label: 'Open Orders', tabName: 'Orders'},
  basket: {label: 'Open your basket', tabName: 'Basket'},
  taste: {label: 'Open Your taste', routeName: 'YourTaste'},
  settings: {label: 'Open Settings', routeName: 'Settings'},
};

export function DestinationButton({destination}) {
  const navigation = useNavigation();
  const {label, tabName, routeName} = LINKS_BY_DESTINATION[destination];
  return (
    <Button
      label={label}
      trailingIcon="arrow-right"
      onPress={() =>
        tabName ? openTab(navigation, tabName) : navigation.navigate(routeName)
      }
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    marginTop: spacing.xs,
    marginHorizontal: spacing.gutter,
  },
});
