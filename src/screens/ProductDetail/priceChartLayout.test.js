import {buildPriceHistory} from '../../../test/support/fixtures/productDetail';
import {calculateChartLayout, listPriceTicks} from './priceChartLayout';

const PLOT = {left: 0, right: 90, top: 0, bottom: 100};

function calculateLayout(history) {
  return calculateChartLayout(history, listPriceTicks(history), PLOT);
}

it.each([
  [5880, 6830, ['£55', '£60', '£65', '£70']],
  [6000, 6000, ['£55', '£60']],
  [320, 399, ['£3.00', '£3.50', '£4.00']],
  [99900, 123456, ['£800', '£1,000', '£1,200', '£1,400']],
])(
  'encloses %i to %i pence with round ticks',
  (lowestPence, highestPence, expected) => {
    const ticks = listPriceTicks({lowestPence, highestPence});

    expect(ticks.map(tick => tick.label)).toEqual(expected);
  },
);

it('holds each price until the next change', () => {
  expect(calculateLayout(buildPriceHistory()).linePath).toBe(
    'M0 0 H30 V60 H90',
  );
});

it('labels the start of each month in a long history', () => {
  const {xTicks} = calculateLayout(buildPriceHistory());

  expect(xTicks).toMatchObject([
    {label: 'Nov', x: 21},
    {label: 'Dec', x: 51},
    {label: 'Jan', x: 82},
  ]);
});
