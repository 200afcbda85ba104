import {NewTaskScreen} from '../../screens/NewTask/NewTaskScreen';
import {ReportProblemScreen} from '../../screens/ReportProblem/ReportProblemScreen';
import {SavingsBreakdownScreen} from '../../screens/SavingsBreakdown/SavingsBreakdownScreen';
import {TaskDetailScreen} from '../../screens/TaskDetail/TaskDetailScreen';
import {TaskEmailScreen} from '../../screens/TaskEmail/TaskEmailScreen';
import {TaskFormScreen} from '../../screens/TaskForm/TaskFormScreen';

export const taskRoutes = [
  {
    name: 'SavingsBreakdown',
    component: SavingsBreakdownScreen,
    path: 'savings/breakdown',
  },
  {name: 'NewTask', component: NewTaskScreen, path: 'new-task'},
  {
    name: 'TaskForm',
    component: TaskFormScreen,
    path: 'new-task/:type(bill|cancellation|dispute)',
  },
  {
    name: 'ReportProblem',
    component: ReportProblemScreen,
    path: 'orders/:orderId/problem',
  },
  {
    name: 'TaskDetail',
    component: TaskDetailScreen,
    path: 'tasks/:taskId',
    getId: ({params}) => params.taskId,
  },
  {name: 'TaskEmail', component: TaskEmailScreen, path: 'tasks/:taskId/email'},
];
