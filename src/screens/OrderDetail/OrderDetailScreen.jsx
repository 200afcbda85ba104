import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Divider} from '../../components/Divider';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useOrder} from '../../hooks/useOrder';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';
import {ArrivalPrompt} from './ArrivalPrompt';
import {CloseOrderSheet} from './CloseOrderSheet';
import {DeliveryDateSheet} from './DeliveryDateSheet';
import {EditOrderSheet} from './EditOrderSheet';
import {OrderActions} from './OrderActions';
import {OrderDisputeBanner} from './OrderDisputeBanner';
import {OrderHeading} from './OrderHeading';
import {OrderLines} from './OrderLines';
import {OrderProgress} from './OrderProgress';
import {OrderRights} from './OrderRights';
import {OrderSkeleton} from './OrderSkeleton';
import {ReportProblemBar} from './ReportProblemBar';
import {useOrderDisputes} from './useOrderDisputes';

function OrderDetails({order, onRefresh}) {
  const [openSheetName, setOpenSheetName] = useState(null);
  const refreshControl = useRefreshControl(onRefresh);
  const disputes = useOrderDisputes(order.id);

  function getSheetProps(sheetName) {
    return {
      order,
      isOpen: openSheetName === sheetName,
      onClose: () => setOpenSheetName(null),
    };
  }

  return (
    <>
      <ScrollView refreshControl={refreshControl}>
        <View style={styles.summary}>
          <OrderHeading order={order} />
          {disputes.map(task => (
            <OrderDisputeBanner key={task.id} task={task} />
          ))}
          <OrderProgress order={order} />
          {order.status === 'placed' && (
            <ArrivalPrompt
              order={order}
              onArrived={() => setOpenSheetName('delivery')}
            />
          )}
          <OrderLines order={order} />
        </View>
        <Divider isThick />
        {order.rights.length > 0 && (
          <>
            <OrderRights order={order} />
            <Divider isThick />
          </>
        )}
        <OrderActions order={order} onOpenSheet={setOpenSheetName} />
      </ScrollView>
      <ReportProblemBar order={order} disputes={disputes} />
      <DeliveryDateSheet {...getSheetProps('delivery')} />
      <EditOrderSheet {...getSheetProps('edit')} />
      <CloseOrderSheet {...getSheetProps('close')} />
    </>
  );
}

export function OrderDetailScreen({route}) {
  const orderQuery = useOrder(route.params.orderId);
  return (
    <Screen header={<ScreenHeader title="Order" />}>
      <QueryBoundary query={orderQuery} skeleton={<OrderSkeleton />}>
        {order => <OrderDetails order={order} onRefresh={orderQuery.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.md},
});
