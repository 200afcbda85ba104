import {Image, StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {Touchable} from '../../components/Touchable';
import {colors, radii, spacing} from '../../theme';
import {TASTE_STYLES} from '../../utils/tasteStyles';

const RANK_LABELS = ['1st', '2nd', '3rd'];

function StyleTile({name, rankLabel, onPress}) {
  const {label, description, image} = TASTE_STYLES[name];
  return (
    <Touchable
      role="checkbox"
      aria-label={rankLabel ? `${label}, ${rankLabel}` : label}
      aria-checked={Boolean(rankLabel)}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.tile}>
      <View style={styles.picture}>
        <Image source={image} style={styles.image} />
        {rankLabel && (
          <View style={styles.selection}>
            <Badge label={rankLabel} tone="solid" />
          </View>
        )}
      </View>
      <Text
        variant="label"
        align="center"
        color={rankLabel ? 'primary' : 'text'}
        maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Chooses `styleNames`, ranked in the order in which they are tapped. */
export function StylePicker({styleNames, onChange}) {
  const showToast = useToast();

  function toggleStyle(name) {
    if (styleNames.includes(name)) {
      onChange(styleNames.filter(other => other !== name));
    } else if (styleNames.length < RANK_LABELS.length) {
      onChange([...styleNames, name]);
    } else {
      showToast({message: 'You can choose up to three. Remove one first.'});
    }
  }

  return (
    <View style={styles.grid}>
      {Object.keys(TASTE_STYLES).map(name => (
        <StyleTile
          key={name}
          name={name}
          rankLabel={RANK_LABELS[styleNames.indexOf(name)]}
          onPress={() => toggleStyle(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
  tile: {width: '33.33%', gap: spacing.xs, paddingHorizontal: spacing.xs},
  picture: {aspectRatio: 1, overflow: 'hidden', borderRadius: radii.control},
  image: {width: '100%', height: '100%'},
  selection: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-start',
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.control,
  },
});
