import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useController, useWatch} from 'react-hook-form';

import {ProviderField} from '../../components/ProviderField';
import {useProviderAdvice} from '../../hooks/useProviderAdvice';
import {openTab} from '../../navigation/openTab';
import {parseTypedDate} from '../../utils/dates';
import {SAVINGS_TABS} from '../Savings/tabs';
import {ClaimFields} from './ClaimFields';
import {EvidenceFields} from './EvidenceFields';
import {PlanFields} from './PlanFields';
import {TaskFormLayout} from './TaskFormLayout';
import {useKnownAccountNumber} from './useKnownAccountNumber';
import {useTaskForm} from './useTaskForm';

/** Back from the approval then leads to the list that holds the task. */
function openApproval(navigation, task) {
  const tab = SAVINGS_TABS.find(({taskType}) => taskType === task.type);
  openTab(navigation, 'Savings', {tab: tab.name});
  navigation.navigate('TaskDetail', {taskId: task.id});
}

/** With `isReviewed` the user has already checked `source`, so the form submits itself. */
export function TaskForm({type, source, savedTaskId, isReviewed = false}) {
  const navigation = useNavigation();
  const taskForm = useTaskForm({
    type,
    source,
    savedTaskId,
    onSubmitted: task => openApproval(navigation, task),
  });
  useKnownAccountNumber(taskForm.form);
  const {control} = taskForm.form;
  const {field, fieldState} = useController({
    control,
    name: 'provider',
    rules: {required: 'Choose the company.'},
  });
  const adviceArguments = {
    provider: field.value,
    taskType: type,
    contractEndDate: parseTypedDate(
      useWatch({control, name: 'contractEndDate'}),
    ),
  };
  const {isAvailable} = useProviderAdvice(adviceArguments);

  const submitForm = useEffectEvent(taskForm.submission.submit);
  useEffect(() => {
    if (isReviewed) {
      submitForm();
    }
  }, [isReviewed]);

  return (
    <TaskFormLayout taskForm={taskForm} isDisabled={!isAvailable}>
      <ProviderField
        {...adviceArguments}
        label="Company"
        initialSearch={source.providerName}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {type === 'dispute' ? (
        <ClaimFields control={control} />
      ) : (
        <PlanFields form={taskForm.form} type={type} />
      )}
      <EvidenceFields taskForm={taskForm} type={type} />
    </TaskFormLayout>
  );
}
