import {SectionList, StyleSheet} from 'react-native';

import {UnpaidCheckoutsBanner} from '../../components/UnpaidCheckoutsBanner';
import {useDoubleTapCheck} from '../../hooks/useDoubleTapCheck';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';
import {BasketLine} from './BasketLine';
import {BasketTotals} from './BasketTotals';
import {RetailerFooter} from './RetailerFooter';
import {RetailerHeader} from './RetailerHeader';
import {SavingBanner} from './SavingBanner';

/** Each retailer's header and footer also count as rows. */
const INITIAL_ROW_COUNT = 16;

export function BasketList({basket, onRefresh}) {
  const refreshControl = useRefreshControl(onRefresh);
  // Shared by the lines, because a removal moves the next line under the user's finger.
  const isDoubleTap = useDoubleTapCheck();
  const sections = basket.groups.map(group => ({
    key: group.retailer.id,
    data: group.items,
    group,
  }));
  return (
    <SectionList
      sections={sections}
      initialNumToRender={INITIAL_ROW_COUNT}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <>
          <UnpaidCheckoutsBanner style={styles.banner} />
          <SavingBanner basket={basket} style={styles.banner} />
        </>
      }
      renderSectionHeader={({section}) => (
        <RetailerHeader group={section.group} />
      )}
      renderItem={({item, section}) => (
        <BasketLine
          item={item}
          hasDeliveryCharge={section.group.deliveryPence > 0}
          maxQuantity={basket.maxQuantity}
          isDoubleTap={isDoubleTap}
        />
      )}
      renderSectionFooter={({section}) => (
        <RetailerFooter group={section.group} />
      )}
      ListFooterComponent={
        <BasketTotals totals={basket} style={styles.totals} />
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.gutter, marginTop: spacing.sm},
  totals: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.md},
});
