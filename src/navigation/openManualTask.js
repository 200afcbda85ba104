import {TASK_TYPES} from '../utils/tasks';

/** Opens the form for typing a task's details or, without a known `type`, the choice of type. */
export function openManualTask(navigation, type, prefill) {
  if (TASK_TYPES[type]) {
    navigation.navigate('TaskForm', {type, prefill});
  } else {
    navigation.navigate('NewTask');
  }
}
