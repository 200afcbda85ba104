import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {colors, maxFontScales, sizes, spacing} from '../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

/** The header of a pushed screen. With `isModal`, Back is drawn as Close. */
export function ScreenHeader({
  title,
  isModal = false,
  hasDivider = false,
  onBack,
  action,
}) {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, hasDivider && styles.divider]}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        size={26}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant="subheading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.title}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  divider: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  title: {flex: 1},
  action: {minWidth: sizes.touchTarget},
});
