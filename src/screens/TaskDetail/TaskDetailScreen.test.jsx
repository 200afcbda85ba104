import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Share} from 'react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {FakeWebSocket} from '../../../test/support/FakeWebSocket';
import {
  buildSucceededTask,
  buildTask,
  buildTaskOffer,
  buildTaskWithDecision,
} from '../../../test/support/fixtures/tasks';
import {renderScreen} from '../../../test/support/renderScreen';
import {TaskDetailScreen} from './TaskDetailScreen';

const TASK_ROUTE = 'GET /tasks/task-1';
const DECISION_ROUTE = 'POST /tasks/task-1/decisions/event-2';

async function renderTask(task) {
  const api = mockApi({[TASK_ROUTE]: task});
  const view = await renderScreen(TaskDetailScreen, {
    params: {taskId: task.id},
    otherRoutes: ['CompareDeals', 'TaskEmail'],
  });
  await screen.findByRole('heading', {name: 'Brightline'});
  return {
    ...view,
    api,
    pressButton: name => view.user.press(screen.getByRole('button', {name})),
    mockTransition(route, nextTask) {
      api.routes[route] = () => {
        api.routes[TASK_ROUTE] = nextTask;
        return nextTask;
      };
    },
  };
}

it('opens the email of a timeline event', async () => {
  const {openedRoutes, pressButton} = await renderTask(buildTask());

  await pressButton(/We asked for a lower price/);

  expect(openedRoutes).toEqual([
    {name: 'TaskEmail', params: {taskId: 'task-1', eventId: 'event-1'}},
  ]);
});

it('cancels the task after confirmation', async () => {
  const {mockTransition, pressButton} = await renderTask(buildTask());
  mockTransition('POST /tasks/task-1/cancel', buildTask({status: 'cancelled'}));

  await pressButton('More options');
  await pressButton('Cancel this task');
  await pressButton('Cancel task');

  expect(await screen.findByText('We’ve stopped')).toBeVisible();
});

describe('an offer', () => {
  it.each([
    ['Accept offer', true],
    ['Reject', false],
  ])('sends "%s" as isAccepted %s', async (label, isAccepted) => {
    const {api, mockTransition, pressButton} = await renderTask(
      buildTaskWithDecision(),
    );
    mockTransition(DECISION_ROUTE, buildTask());

    await pressButton(label);

    await screen.findByText('What happens next');
    expect(api.listRequests(DECISION_ROUTE)).toMatchObject([
      {body: {isAccepted}},
    ]);
  });

  it('compares deals with its average monthly cost', async () => {
    const offer = buildTaskOffer({
      averageMonthlyPence: 3350,
      switchingSavingPence: 7200,
    });
    const {openedRoutes, pressButton} = await renderTask(
      buildTaskWithDecision({offer}),
    );

    await pressButton('Compare');

    expect(openedRoutes).toMatchObject([
      {params: {sector: 'broadband', monthlyCostPence: 3350, isOffer: true}},
    ]);
  });

  it('is neither sent nor queued when offline', async () => {
    const {api, device, pressButton} = await renderTask(
      buildTaskWithDecision(),
    );
    await act(async () => device.network.simulateConnection(false));

    await pressButton('Accept offer');
    await pressButton('Reject');
    await act(async () => device.network.simulateConnection(true));

    expect(api.listRequests(DECISION_ROUTE)).toEqual([]);
  });

  it('is replaced, with an explanation, when it was superseded', async () => {
    const {api, pressButton} = await renderTask(buildTaskWithDecision());
    api.routes[DECISION_ROUTE] = respondWithError(409, 'decision_superseded');
    api.routes[TASK_ROUTE] = buildTaskWithDecision({
      eventId: 'event-3',
      offer: buildTaskOffer({amountPence: 2900}),
    });

    await pressButton('Accept offer');

    expect(await screen.findByText('£29.00')).toBeVisible();
    expect(screen.getByText(/This task moved on/)).toBeVisible();
  });
});

describe('a question', () => {
  const task = buildTaskWithDecision({
    kind: 'provider_question',
    acceptLabel: 'Send answer',
    requiresAnswer: true,
    offer: null,
  });

  it('requires an answer', async () => {
    const {api, pressButton} = await renderTask(task);

    await pressButton('Send answer');

    expect(screen.getByText('Type an answer or add a file.')).toBeVisible();
    expect(api.listRequests(DECISION_ROUTE)).toEqual([]);
  });

  it('keeps the answer when sending fails', async () => {
    const {api, pressButton, user} = await renderTask(task);
    api.routes[DECISION_ROUTE] = respondWithError(500, 'internal_error');
    await user.type(screen.getByLabelText('Your answer'), 'BS1');

    await pressButton('Send answer');

    expect(await screen.findByText(/Something went wrong/)).toBeVisible();
    expect(api.listRequests(DECISION_ROUTE)).toMatchObject([
      {body: {isAccepted: true, answer: 'BS1'}},
    ]);
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('BS1');
  });
});

describe('the account holder’s letter', () => {
  const letter = {subject: 'Cancel & confirm', body: 'Hello,\nPlease cancel.'};
  const task = buildTaskWithDecision({
    kind: 'account_holder',
    offer: null,
    letter,
    recipientAddress: 'help@brightline.example',
  });

  it('is copied', async () => {
    const {device, pressButton} = await renderTask(task);

    await pressButton('Copy');

    expect(device.clipboard.copiedTexts).toEqual([letter.body]);
  });

  it('is shared', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    const {pressButton} = await renderTask(task);

    await pressButton('Share');

    expect(share).toHaveBeenCalledWith(
      {title: letter.subject, message: letter.body},
      {subject: letter.subject},
    );
  });

  it('opens as an encoded mailto URL', async () => {
    const {device, pressButton} = await renderTask(task);

    await pressButton('Email');

    expect(device.links.openedUrls).toEqual([
      'mailto:help@brightline.example?subject=Cancel%20%26%20confirm&body=Hello%2C%0D%0APlease%20cancel.',
    ]);
  });
});

describe('success', () => {
  it('is announced with a haptic when it arrives over the WebSocket', async () => {
    const {api, device} = await renderTask(buildTask());
    api.routes[TASK_ROUTE] = buildSucceededTask();

    await act(async () =>
      FakeWebSocket.instances[0].simulateMessage({
        type: 'changed',
        tags: ['Tasks'],
      }),
    );

    expect(await screen.findByText('£2.75')).toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Your bill is now £31.00 a month',
    );
    expect(device.haptics.impactCount).toBe(1);
  });

  it('gives no haptic when the task had already succeeded', async () => {
    const {device} = await renderTask(buildSucceededTask());

    expect(device.haptics.impactCount).toBe(0);
  });

  it('can be contested', async () => {
    const {mockTransition, pressButton} =
      await renderTask(buildSucceededTask());
    mockTransition(
      'POST /tasks/task-1/contest',
      buildSucceededTask({isContested: true}),
    );

    await pressButton('This didn’t happen');
    await pressButton('Ask us to check');

    expect(
      await screen.findByText('You told us this didn’t happen'),
    ).toBeVisible();
  });
});
