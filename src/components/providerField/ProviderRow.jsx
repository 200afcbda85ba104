import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import {getSectorLabel} from '../../utils/sectors';
import {SectorTile} from '../SectorTile';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

function describeProvider({sector, isUk, isPendingReview}) {
  return [
    getSectorLabel(sector),
    !isUk && 'Outside the UK',
    isPendingReview && 'Added by you',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ProviderRow({provider, actionLabel, onPress, style}) {
  return (
    <Touchable onPress={onPress} style={[styles.row, style]}>
      <SectorTile sector={provider.sector} />
      <View style={styles.text}>
        <Text variant="subheading" weight="medium">
          {provider.name}
        </Text>
        <Text color="textMuted">{describeProvider(provider)}</Text>
      </View>
      {actionLabel && (
        <Text variant="label" color="primary">
          {actionLabel}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
});
