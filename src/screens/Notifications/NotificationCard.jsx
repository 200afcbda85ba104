import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {useOpenPath} from '../../navigation/OpenPathContext';
import {NOTIFICATION_KINDS} from '../../notifications/kinds';
import {spacing} from '../../theme';
import {formatRecentDate} from '../../utils/dates';

export function NotificationCard({notification}) {
  const openPath = useOpenPath();
  const {kind, title, body, path, isRead, createdAt} = notification;
  const {icon = 'bell-outline', tone} = NOTIFICATION_KINDS[kind] ?? {};
  return (
    <Card onPress={() => openPath(path)} style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="subheading" weight={isRead ? 'medium' : 'semiBold'}>
          {title}
        </Text>
        <Text color="textMuted" numberOfLines={3}>
          {body}
        </Text>
        <View style={styles.footer}>
          {!isRead && <Badge tone="action" label="New" />}
          <Text variant="caption" color="textMuted">
            {formatRecentDate(createdAt)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row'},
  text: {flex: 1, gap: 2},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
