import {formatShortDate, getUkMoment} from '../../utils/dates';
import {formatPence, formatPenceShort} from '../../utils/money';

const MIN_TICK_STEP_PENCE = 50;
const MIN_DAY_COUNT_FOR_MONTH_TICKS = 62;

/** Returns ascending round amounts that enclose the prices, with room below the lowest. */
export function listPriceTicks({lowestPence, highestPence}) {
  // A minimum range of a tenth of the price keeps a tiny change from looking large.
  const range = Math.max(highestPence - lowestPence, highestPence / 10);
  const minStep = Math.max(range / 2, MIN_TICK_STEP_PENCE);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * [1, 2, 5, 10].find(factor => factor * magnitude >= minStep);
  const firstIndex = Math.max(Math.ceil(lowestPence / step) - 1, 0);
  const tickCount = Math.ceil(highestPence / step) - firstIndex + 1;
  const formatLabel = step % 100 === 0 ? formatPenceShort : formatPence;
  return Array.from({length: Math.max(tickCount, 2)}, (_, index) => {
    const pence = (firstIndex + index) * step;
    return {pence, label: formatLabel(pence)};
  });
}

function listDateTicks({points: [{startDate}], endDate, dayCount}) {
  if (dayCount < MIN_DAY_COUNT_FOR_MONTH_TICKS) {
    return [
      {date: startDate, label: formatShortDate(startDate), anchor: 'start'},
      {date: endDate, label: formatShortDate(endDate), anchor: 'end'},
    ];
  }
  const ticks = [];
  const month = getUkMoment(endDate).startOf('month');
  while (month.isSameOrAfter(getUkMoment(startDate))) {
    ticks.unshift({
      date: month.format(),
      label: month.format('MMM'),
      anchor: 'middle',
    });
    month.subtract(1, 'month');
  }
  return ticks;
}

/** Positions a step chart of `history` within the rectangle `plot`. */
export function calculateChartLayout(history, priceTicks, plot) {
  const [firstPoint, ...laterPoints] = history.points;
  const minPence = priceTicks[0].pence;
  const rangePence = priceTicks.at(-1).pence - minPence;

  function getX(date) {
    const dayIndex = getUkMoment(date).diff(
      getUkMoment(firstPoint.startDate),
      'days',
    );
    return plot.left + ((plot.right - plot.left) * dayIndex) / history.dayCount;
  }

  function getY(pence) {
    return (
      plot.bottom - ((plot.bottom - plot.top) * (pence - minPence)) / rangePence
    );
  }

  const linePath = [
    `M${plot.left} ${getY(firstPoint.totalPence)}`,
    ...laterPoints.map(
      point => `H${getX(point.startDate)} V${getY(point.totalPence)}`,
    ),
    `H${plot.right}`,
  ].join(' ');
  return {
    linePath,
    areaPath: `${linePath} V${plot.bottom} H${plot.left} Z`,
    currentY: getY(history.points.at(-1).totalPence),
    yTicks: priceTicks.map(({pence, label}) => ({label, y: getY(pence)})),
    xTicks: listDateTicks(history).map(({date, ...tick}) => ({
      ...tick,
      x: getX(date),
    })),
  };
}
