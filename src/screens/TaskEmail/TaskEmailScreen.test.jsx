import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {
  buildTask,
  buildTaskEmail,
  buildTaskEvent,
  buildUnapprovedTask,
} from '../../../test/support/fixtures/tasks';
import {renderScreen} from '../../../test/support/renderScreen';
import {TaskEmailScreen} from './TaskEmailScreen';

function renderEmail(task, eventId) {
  mockApi({'GET /tasks/task-1': task});
  return renderScreen(TaskEmailScreen, {params: {taskId: task.id, eventId}});
}

function renderReply({isVerified}) {
  const event = buildTaskEvent({
    email: buildTaskEmail({status: 'received', isVerified}),
  });
  return renderEmail(buildTask({events: [event]}), event.id);
}

it('previews the letter of an unapproved task', async () => {
  await renderEmail(buildUnapprovedTask());

  expect(await screen.findByText('Dear Brightline')).toBeVisible();
  expect(screen.getByText('This only goes once you approve.')).toBeVisible();
});

it('attributes a verified reply to the provider', async () => {
  await renderReply({isVerified: true});

  expect(await screen.findByText('From Brightline')).toBeVisible();
});

it('warns about an unverified reply instead of attributing it', async () => {
  await renderReply({isVerified: false});

  expect(
    await screen.findByText('This may not be from Brightline'),
  ).toBeVisible();
  expect(screen.queryByText('From Brightline')).toBeNull();
});
