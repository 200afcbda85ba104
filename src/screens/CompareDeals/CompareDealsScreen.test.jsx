import {screen} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {
  buildComparison,
  buildDeal,
} from '../../../test/support/fixtures/providers';
import {renderScreen} from '../../../test/support/renderScreen';
import {CompareDealsScreen} from './CompareDealsScreen';

function renderComparison(response) {
  mockApi({'GET /deals': response});
  return renderScreen(CompareDealsScreen, {
    params: {
      providerName: 'Brightline',
      sector: 'broadband',
      monthlyCostPence: '4200',
    },
  });
}

function renderDeal(fields) {
  return renderComparison(
    buildComparison({
      results: [{deal: buildDeal(fields), yearlySavingPence: 12900}],
    }),
  );
}

it('shows the average cost beside the terms that raise it', async () => {
  await renderDeal({
    monthlyPence: 2500,
    setupPence: 3000,
    annualRisePence: 400,
    averageMonthlyPence: 3125,
  });

  expect(await screen.findByText('£31.25')).toBeVisible();
  expect(screen.getByText('£25.00 a month')).toBeVisible();
  expect(screen.getByText('+£4.00 each April')).toBeVisible();
  expect(screen.getByText('£30.00')).toBeVisible();
});

it('opens a deal in the browser', async () => {
  const url = 'https://larkfield.example/150';
  const {user, device} = await renderDeal({url});

  await user.press(await screen.findByText('See this deal'));

  expect(device.links.openedUrls).toEqual([url]);
});

it('says so when no deal is better', async () => {
  await renderComparison(
    buildComparison({status: 'no_better_deal', results: []}),
  );

  expect(await screen.findByText(/beats £42.00 a month/)).toBeVisible();
});

it('lists deals once an unknown speed is chosen', async () => {
  const {user} = await renderComparison(({query}) =>
    query.speedMbps === '150'
      ? buildComparison()
      : buildComparison({
          status: 'needs_details',
          speedMbps: null,
          results: [],
        }),
  );
  await screen.findByText('How fast is your plan?');

  await user.press(screen.getByRole('radio', {name: '150 Mbps'}));

  expect(await screen.findByText('Larkfield Fibre')).toBeVisible();
});

it('offers Retry when the comparison fails', async () => {
  await renderComparison(respondWithError(500, 'internal_error'));

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
});
