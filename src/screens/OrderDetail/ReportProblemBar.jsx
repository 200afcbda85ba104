import {useNavigation} from '@react-navigation/native';

import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';

/** Resumes an unapproved report, if there is one, so that an order does not collect drafts. */
export function ReportProblemBar({order, disputes}) {
  const navigation = useNavigation();
  const taskId = disputes.find(task => task.canEdit)?.id;
  return (
    <ActionBar>
      <Button
        variant="secondary"
        icon="alert-circle-outline"
        label={taskId ? 'Finish your report' : 'Report a problem'}
        onPress={() =>
          navigation.navigate('ReportProblem', {orderId: order.id, taskId})
        }
      />
    </ActionBar>
  );
}
