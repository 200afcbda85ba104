import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useGetSavingsQuery} from '../../api';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {colors, radii, sizes, spacing} from '../../theme';
import {formatPence} from '../../utils/money';

/** "ST" for "Sam J Taylor" */
function getInitials(name) {
  const [first, ...others] = name.split(/\s+/).map(([letter]) => letter);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

function SavingsLink() {
  const navigation = useNavigation();
  const totalPence = useGetSavingsQuery().data?.totalPence ?? 0;
  if (totalPence <= 0) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('SavingsBreakdown')}
      style={styles.savings}>
      <Text color="primaryLight" style={styles.text}>
        Saved so far, after fees
      </Text>
      <Text variant="subheading" color="textInverse">
        {formatPence(totalPence)}
      </Text>
      <Icon name="chevron-right" color="primaryLight" />
    </Touchable>
  );
}

export function ProfileHeader({account}) {
  return (
    <View style={styles.header}>
      <View style={styles.profile}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="heading" color="primaryDark" allowFontScaling={false}>
            {getInitials(account.name)}
          </Text>
        </View>
        <View style={styles.text}>
          <Text
            role="heading"
            variant="titleSmall"
            color="textInverse"
            numberOfLines={2}>
            {account.name}
          </Text>
          <Text color="primaryLight" numberOfLines={1}>
            {account.email ?? account.phone}
          </Text>
        </View>
      </View>
      <SavingsLink />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryDark,
  },
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: 20,
  },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.action,
  },
  text: {flex: 1},
  savings: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.primary,
  },
});
