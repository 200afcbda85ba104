import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {colors, sizes, spacing} from '../../theme';

/** The retailer's own terms and policies, which UCP requires a platform to show. */
export function PolicyLinks({policyLinks}) {
  const openUrl = useOpenUrl();
  return (
    <View style={styles.row}>
      {policyLinks.map(({title, url}) => (
        <Touchable
          key={title + url}
          role="link"
          onPress={() => openUrl(url)}
          style={styles.link}>
          <Text variant="caption" color="textMuted" style={styles.title}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {textDecorationLine: 'underline'},
});
