import {useNavigation} from '@react-navigation/native';

import {Banner} from '../../components/Banner';
import {openTask} from '../../navigation/openTask';
import {getTaskTone, TASK_TYPES} from '../../utils/tasks';

export function OrderDisputeBanner({task}) {
  const navigation = useNavigation();
  const {decision, outcome, progress} = task;
  const settledOutcome = outcome?.isContested ? null : outcome;
  return (
    <Banner
      tone={getTaskTone(task)}
      icon={TASK_TYPES.dispute.icon}
      title={`Your claim · ${progress.statusLabel}`}
      message={(decision ?? settledOutcome)?.title ?? progress.nextStep}
      onPress={() => openTask(navigation, task)}
    />
  );
}
