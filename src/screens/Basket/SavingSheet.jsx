import {StyleSheet, View} from 'react-native';

import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {ExpandableList} from '../../components/ExpandableList';
import {ProductImage} from '../../components/ProductImage';
import {Text} from '../../components/Text';
import {useIsOffline} from '../../hooks/useIsOffline';
import {formatWeekdayDate} from '../../utils/dates';
import {formatPence} from '../../utils/money';
import {BasketTotals} from './BasketTotals';

function describeArrival({fromOffer, toOffer, arrivesLater}) {
  const oldDate = formatWeekdayDate(fromOffer.arrivalDate);
  const newDate = formatWeekdayDate(toOffer.arrivalDate);
  return newDate === oldDate
    ? `Still usually by ${newDate}`
    : `Arrives ${arrivesLater ? 'later' : 'sooner'}: ${newDate}, not ${oldDate}`;
}

function MoveCard({move}) {
  const {fromOffer, toOffer} = move;
  return (
    <Card style={styles.move}>
      <ProductImage url={move.imageUrl} size={56} />
      <View style={styles.details}>
        <Text variant="label" numberOfLines={2}>
          {move.quantity > 1 && `${move.quantity} × `}
          {move.title}
        </Text>
        <DetailRow
          label={`From ${fromOffer.retailerName}`}
          value={formatPence(fromOffer.lineTotalPence)}
        />
        <DetailRow
          label={`To ${toOffer.retailerName}`}
          value={formatPence(toOffer.lineTotalPence)}
        />
        <Text
          variant="caption"
          weight="medium"
          color={move.arrivesLater ? 'warning' : 'success'}>
          {describeArrival(move)}
        </Text>
      </View>
    </Card>
  );
}

export function SavingSheet({isOpen, saving, onApply, onClose}) {
  const isOffline = useIsOffline();
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title="The same things, for less">
      <ExpandableList>
        {saving.moves.map(move => (
          <MoveCard key={move.fromOfferId} move={move} />
        ))}
      </ExpandableList>
      <BasketTotals totals={saving} totalLabel="New total" />
      <Button
        label={`Switch and save ${formatPence(saving.savingPence)}`}
        isDisabled={isOffline}
        onPress={onApply}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  move: {flexDirection: 'row', alignItems: 'flex-start'},
  details: {flex: 1, gap: 2},
});
