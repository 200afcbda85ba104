import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AdviceList} from '../../components/AdviceList';
import {Button} from '../../components/Button';
import {DealsBanner} from '../../components/DealsBanner';
import {Headline} from '../../components/Headline';
import {PaymentMethodRow} from '../../components/PaymentMethodRow';
import {TaskFacts} from '../../components/TaskFacts';
import {Text} from '../../components/Text';
import {useProviderAdvice} from '../../hooks/useProviderAdvice';
import {openTaskEditor} from '../../navigation/openTask';
import {colors, radii, spacing} from '../../theme';
import {ApprovalBar} from './ApprovalBar';
import {ApprovalScope} from './ApprovalScope';

function FeeTerms({fee}) {
  return (
    <View style={styles.fee}>
      <Text>
        <Text weight="bold">{fee.headline}</Text> {fee.text}
      </Text>
    </View>
  );
}

/** Task detail's content while the task awaits approval. The scope and the fee come first. */
export function TaskApproval({task}) {
  const navigation = useNavigation();
  const {provider, terms, contractEndDate} = task;
  const {advice} = useProviderAdvice({
    provider,
    taskType: task.type,
    contractEndDate,
  });
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Headline
          title="Ready when you are"
          subtitle={task.progress.nextStep}
        />
        <ApprovalScope task={task} />
        <View style={styles.payment}>
          <FeeTerms fee={terms.fee} />
          <PaymentMethodRow onPress={() => navigation.navigate('AddCard')} />
          <Text variant="caption" color="textMuted">
            {terms.startRequest}
          </Text>
        </View>
        <AdviceList advice={advice} />
        {task.type === 'bill' && (
          <DealsBanner
            taskId={task.id}
            provider={provider}
            monthlyCostPence={task.monthlyCostPence}
            planName={task.planName}
            speedMbps={task.speedMbps}
            dataGb={task.dataGb}
            contractEndDate={contractEndDate}
          />
        )}
        <TaskFacts
          task={task}
          action={
            <Button
              variant="link"
              label="Edit"
              aria-label="Edit details"
              style={styles.edit}
              onPress={() => openTaskEditor(navigation, task)}
            />
          }
        />
      </ScrollView>
      <ApprovalBar task={task} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm},
  edit: {justifyContent: 'flex-end'},
  payment: {gap: spacing.xs},
  fee: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
