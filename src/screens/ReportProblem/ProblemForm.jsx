import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {ProductImage} from '../../components/ProductImage';
import {Text} from '../../components/Text';
import {formatShortDate} from '../../utils/dates';
import {formatPence} from '../../utils/money';
import {ClaimFields} from '../TaskForm/ClaimFields';
import {EvidenceFields} from '../TaskForm/EvidenceFields';
import {TaskFormLayout} from '../TaskForm/TaskFormLayout';
import {useTaskForm} from '../TaskForm/useTaskForm';

function OrderSummary({order}) {
  return (
    <Card accessible style={styles.order}>
      <ProductImage url={order.lines[0].imageUrl} size={56} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {order.lines.map(line => line.title).join(', ')}
        </Text>
        <Text variant="caption" color="textMuted">
          {order.retailer.name} · {formatShortDate(order.placedAt)} ·{' '}
          {formatPence(order.totalPence)}
        </Text>
      </View>
    </Card>
  );
}

export function ProblemForm({order, source, savedTaskId}) {
  const navigation = useNavigation();
  const taskForm = useTaskForm({
    type: 'dispute',
    source,
    savedTaskId,
    onSubmitted: task => navigation.popTo('TaskDetail', {taskId: task.id}),
  });
  return (
    <TaskFormLayout taskForm={taskForm}>
      <OrderSummary order={order} />
      <ClaimFields control={taskForm.form.control} order={order} />
      <EvidenceFields taskForm={taskForm} type="dispute" />
    </TaskFormLayout>
  );
}

const styles = StyleSheet.create({
  order: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});
