import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {LinePreview} from './LinePreview';

export function PaidDetails({checkout: {lines, orderId}}) {
  const navigation = useNavigation();
  return (
    <LinePreview lines={lines}>
      <Button
        variant="link"
        label="View order"
        onPress={() => navigation.navigate('OrderDetail', {orderId})}
        style={styles.link}
      />
    </LinePreview>
  );
}

const styles = StyleSheet.create({link: {alignSelf: 'flex-end'}});
