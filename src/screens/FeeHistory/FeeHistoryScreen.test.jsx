import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {buildFeeCharge} from '../../../test/support/fixtures/fees';
import {renderScreen} from '../../../test/support/renderScreen';
import {FeeHistoryScreen} from './FeeHistoryScreen';

function renderHistory(items) {
  mockApi({
    'GET /fees': {items, nextCursor: null},
    'GET /fees/totals': {chargedPence: 500, refundedPence: 280, netPence: 220},
  });
  return renderScreen(FeeHistoryScreen);
}

it('shows the total after refunds', async () => {
  await renderHistory([buildFeeCharge()]);

  expect(await screen.findByText('£2.20')).toBeVisible();
});

it('shows a refund as money back', async () => {
  await renderHistory([buildFeeCharge({amountPence: -280})]);

  expect(await screen.findByText('+£2.80')).toBeVisible();
  expect(screen.getByText('Refunded')).toBeVisible();
});

it('marks a declined fee', async () => {
  await renderHistory([buildFeeCharge({status: 'pending', isDeclined: true})]);

  expect(await screen.findByText('Card declined')).toBeVisible();
});

it('shows the empty state without fees', async () => {
  await renderHistory([]);

  expect(await screen.findByText('No fees yet')).toBeVisible();
});
