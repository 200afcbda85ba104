import {useNavigation} from '@react-navigation/native';

import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {openTask} from '../../navigation/openTask';
import {AlertCard} from './AlertCard';
import {AlertTaskBanner} from './AlertTaskBanner';

export function OpenAlertCard({alert, onDismiss}) {
  const navigation = useNavigation();
  const {task, prefill} = alert;
  return (
    <AlertCard alert={alert}>
      {task && (
        <AlertTaskBanner
          task={task}
          onPress={() => openTask(navigation, task)}
        />
      )}
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label="Dismiss"
          onPress={() => onDismiss(alert)}
        />
        {!task && (
          <Button
            isCompact
            label="Start task"
            onPress={() =>
              navigation.navigate('TaskForm', {type: prefill.type, prefill})
            }
          />
        )}
      </ButtonRow>
    </AlertCard>
  );
}
