import {screen} from '@testing-library/react-native';

import {mockApi} from '../../test/support/fakeApi';
import {
  buildComparison,
  buildProvider,
} from '../../test/support/fixtures/providers';
import {renderScreen} from '../../test/support/renderScreen';
import {DealsBanner} from './DealsBanner';

function BillReview() {
  return (
    <DealsBanner
      provider={buildProvider()}
      monthlyCostPence={4200}
      speedMbps={150}
      dataGb={null}
    />
  );
}

it.each([
  ['Similar plans start at £27.00', {}],
  ['You could save up to £180 a year', {}],
  ['No better deal right now', {status: 'no_better_deal', results: []}],
  ['Choose your speed to find out', {status: 'needs_details', results: []}],
])('shows "%s"', async (expected, comparison) => {
  mockApi({'GET /deals': buildComparison(comparison)});

  await renderScreen(BillReview);

  expect(await screen.findByText(expected)).toBeVisible();
});

it('opens Compare with the plan, omitting empty values', async () => {
  mockApi({'GET /deals': buildComparison()});
  const {user, openedRoutes} = await renderScreen(BillReview, {
    otherRoutes: ['CompareDeals'],
  });

  await user.press(await screen.findByText('Compare'));

  expect(openedRoutes[0].params).toEqual({
    providerName: 'Brightline',
    sector: 'broadband',
    monthlyCostPence: 4200,
    speedMbps: 150,
  });
});
