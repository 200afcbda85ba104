import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {LogoMark} from '../../components/Logo';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {SkeletonGroup} from '../../components/skeleton/SkeletonGroup';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {colors, spacing} from '../../theme';
import {formatPence} from '../../utils/money';

const FIGURE_HEIGHT = 48;
/** Larger text would run over the yellow coin and leave no room for the list. */
const MAX_FONT_SCALE = 1.3;

function describeSavings({monthlyPence, items}) {
  if (monthlyPence > 0) {
    return `and ${formatPence(monthlyPence)} less every month`;
  }
  return items.length > 0 ? 'See where it came from' : 'No success, no fee';
}

function Caption({children}) {
  return (
    <Text color="primaryLight" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {children}
    </Text>
  );
}

function Figure({amount, caption}) {
  return (
    <>
      <View style={styles.figureRow}>
        <Text
          variant="display"
          color="textInverse"
          allowFontScaling={false}
          style={styles.figure}>
          {amount}
        </Text>
        <Icon name="chevron-right" size={26} color="primaryLight" />
      </View>
      <Caption>{caption}</Caption>
    </>
  );
}

function FigureSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={150} height={FIGURE_HEIGHT - spacing.md} />
      <Skeleton width={180} height={16} />
    </SkeletonGroup>
  );
}

export function SavingsTotal({query, onPress}) {
  const {data: savings, error} = query;
  return (
    <View style={styles.panel}>
      <View style={styles.mark}>
        <LogoMark height={124} />
      </View>
      <Touchable
        accessibilityHint="Opens the breakdown"
        onPress={onPress}
        style={styles.content}>
        <Caption>Saved so far, after fees</Caption>
        {savings && (
          <Figure
            amount={formatPence(savings.totalPence)}
            caption={describeSavings(savings)}
          />
        )}
        {!savings && error && (
          <Figure amount="£–" caption="Your total didn’t load" />
        )}
        {!savings && !error && <FigureSkeleton />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {overflow: 'hidden', backgroundColor: colors.primaryDark},
  mark: {position: 'absolute', right: -34, bottom: -18},
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: 20,
  },
  figureRow: {flexDirection: 'row', alignItems: 'center'},
  figure: {fontSize: 40, lineHeight: FIGURE_HEIGHT},
  skeleton: {gap: spacing.sm, paddingTop: spacing.sm, opacity: 0.2},
});
