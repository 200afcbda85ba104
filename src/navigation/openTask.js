export function openTaskEditor(navigation, {id: taskId, type, orderId}) {
  if (orderId) {
    navigation.navigate('ReportProblem', {orderId, taskId});
  } else {
    navigation.navigate('TaskForm', {type, taskId});
  }
}

/** A draft resumes in its form. */
export function openTask(navigation, task) {
  if (task.status === 'draft') {
    openTaskEditor(navigation, task);
  } else {
    navigation.navigate('TaskDetail', {taskId: task.id}, {pop: true});
  }
}
