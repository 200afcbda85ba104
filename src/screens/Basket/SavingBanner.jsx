import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {SplitRow} from '../../components/SplitRow';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useBasketMoves} from '../../hooks/useBasketMoves';
import {useIsOffline} from '../../hooks/useIsOffline';
import {colors, radii, sizes, spacing} from '../../theme';
import {formatPence} from '../../utils/money';
import {formatCount} from '../../utils/text';
import {SavingSheet} from './SavingSheet';

/** "it all from Harbour Home", "3 items from 2 different shops" */
function describeMoves({moves, parcelCount}) {
  const names = [...new Set(moves.map(move => move.toOffer.retailerName))];
  const items =
    parcelCount === 1 ? 'it all' : formatCount(moves.length, 'item');
  return `${items} from ${names.length === 1 ? names[0] : `${names.length} different shops`}`;
}

function reverseMove({fromOfferId, toOfferId, quantity}) {
  return {fromOfferId: toOfferId, toOfferId: fromOfferId, quantity};
}

function SavingRow({icon, action, style, children}) {
  const isOffline = useIsOffline();
  return (
    <View style={[styles.banner, style]}>
      <Icon name={icon} size={22} color="success" />
      <SplitRow
        style={styles.content}
        trailing={<Button variant="link" isDisabled={isOffline} {...action} />}>
        {children}
      </SplitRow>
    </View>
  );
}

/** Offers the cheapest allocation, then its undo until the basket changes again. */
export function SavingBanner({basket, style}) {
  const {saving} = basket;
  const {applyMoves, isMoving} = useBasketMoves();
  const [appliedSaving, setAppliedSaving] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applySaving() {
    setIsSheetOpen(false);
    setAppliedSaving(saving);
    applyMoves(saving.moves);
  }

  if (appliedSaving?.totalPence === basket.totalPence) {
    const undoSaving = () => applyMoves(appliedSaving.moves.map(reverseMove));
    return (
      <SavingRow
        icon="check-circle"
        action={{label: 'Undo', isLoading: isMoving, onPress: undoSaving}}
        style={style}>
        <View accessible role="alert" style={styles.text}>
          <Text variant="label">
            You’ve saved {formatPence(appliedSaving.savingPence)}
          </Text>
          <Text variant="caption" color="textMuted">
            Getting {describeMoves(appliedSaving)}.
          </Text>
        </View>
      </SavingRow>
    );
  }
  if (!saving) {
    return null;
  }
  return (
    <>
      <SavingRow
        icon="swap-horizontal-circle"
        action={{label: 'Switch', isLoading: isMoving, onPress: applySaving}}
        style={style}>
        <Touchable onPress={() => setIsSheetOpen(true)} style={styles.text}>
          <Text variant="label">
            Save {formatPence(saving.savingPence)} on the same things
          </Text>
          <Text variant="caption" color="textMuted">
            Get {describeMoves(saving)}
            {saving.moves.some(move => move.arrivesLater) && ', arriving later'}
            .{' '}
            <Text variant="caption" weight="semiBold" color="primary">
              Details
            </Text>
          </Text>
        </Touchable>
      </SavingRow>
      <SavingSheet
        isOpen={isSheetOpen}
        saving={saving}
        onApply={applySaving}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.successSurface,
  },
  content: {flex: 1},
  text: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
