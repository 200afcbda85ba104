import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useListNotificationsPagesQuery} from '../../api';
import {IconButton} from '../../components/IconButton';
import {colors, radii} from '../../theme';

export function NotificationsButton() {
  const navigation = useNavigation();
  const unreadCount =
    useListNotificationsPagesQuery({}).data?.pages[0].unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          unreadCount > 0
            ? `Notifications, ${unreadCount} new`
            : 'Notifications'
        }
        fill="surface"
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
