import {useNavigation} from '@react-navigation/native';

import {getErrorMessage, useApproveTaskMutation} from '../../api';
import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {Text} from '../../components/Text';
import {useDevice} from '../../device/DeviceContext';
import {useIsOffline} from '../../hooks/useIsOffline';
import {usePaymentMethod} from '../../hooks/usePaymentMethod';
import {useCacheTask} from '../../hooks/useTask';

export function ApprovalBar({task}) {
  const navigation = useNavigation();
  const {haptics} = useDevice();
  const isOffline = useIsOffline();
  const {needsPaymentMethod} = usePaymentMethod();
  const cacheTask = useCacheTask();
  const [approveTask, {error, isLoading}] = useApproveTaskMutation();

  async function submitApproval() {
    const {data: approvedTask} = await approveTask({
      taskId: task.id,
      taskApprovalInput: {termsVersion: task.termsVersion},
    });
    if (approvedTask) {
      haptics.playLightImpact();
      cacheTask(approvedTask);
    }
  }

  return (
    <ActionBar>
      <FieldError message={error && getErrorMessage(error)} />
      <Button
        label={
          needsPaymentMethod
            ? 'Add a card to continue'
            : 'Approve and start now'
        }
        isLoading={isLoading}
        isDisabled={isOffline}
        onPress={
          needsPaymentMethod
            ? () => navigation.navigate('AddCard')
            : submitApproval
        }
      />
      <Text variant="caption" color="textMuted" align="center">
        {task.terms.cancellationPolicy}
      </Text>
    </ActionBar>
  );
}
