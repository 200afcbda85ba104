import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {renderScreen} from '../../../test/support/renderScreen';
import {HowFeesWorkScreen} from './HowFeesWorkScreen';

it('shows the rate and the example that the server gives', async () => {
  const rate = {percent: 25, exampleBasePence: 1200, exampleFeePence: 300};
  mockApi({
    'GET /fees/rates': {
      shopping: {percent: 4, exampleBasePence: 6000, exampleFeePence: 240},
      dispute: rate,
      bill: rate,
      cancellation: rate,
    },
  });

  await renderScreen(HowFeesWorkScreen);

  expect(await screen.findByText('4%')).toBeVisible();
  expect(screen.getByText('£2.40 fee')).toBeVisible();
});
