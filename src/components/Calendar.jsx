import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes} from '../theme';
import {formatIsoDate, getUkMoment} from '../utils/dates';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CELL_COUNT = 6 * WEEKDAY_LABELS.length;
const MONTHS_PER_YEAR = 12;
/** Larger text would not fit seven columns. */
const MAX_FONT_SCALE = 1.3;

/** Returns the month's dates, padded with nulls to six weeks so that a sheet keeps its height. */
function listMonthCells(month) {
  const dates = Array.from({length: month.daysInMonth()}, (_, index) =>
    formatIsoDate(month.clone().add(index, 'days')),
  );
  const firstIndex = month.isoWeekday() - 1;
  return Array.from(
    {length: CELL_COUNT},
    (_, index) => dates[index - firstIndex] ?? null,
  );
}

function Day({date, isSelected, isDisabled, onPress}) {
  const day = getUkMoment(date);
  const color = isDisabled ? 'border' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={day.format('dddd D MMMM')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}>
      <Text
        variant="bodyLarge"
        weight="medium"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        color={isSelected ? 'textInverse' : color}>
        {day.date()}
      </Text>
    </Touchable>
  );
}

function MonthSelector({month, minDate, maxDate, onChange}) {
  const countMonthsTo = date =>
    getUkMoment(date).startOf('month').diff(month, 'months');
  const minOffset = countMonthsTo(minDate);
  const maxOffset = countMonthsTo(maxDate);
  const hasYearButtons = maxOffset - minOffset > MONTHS_PER_YEAR;

  function renderButton(icon, label, offset) {
    const clampedOffset = Math.min(Math.max(offset, minOffset), maxOffset);
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={clampedOffset === 0}
        onPress={() => onChange(month.clone().add(clampedOffset, 'months'))}
      />
    );
  }

  return (
    <View style={styles.header}>
      {hasYearButtons &&
        renderButton('chevron-double-left', 'Previous year', -MONTHS_PER_YEAR)}
      {renderButton('chevron-left', 'Previous month', -1)}
      <Text
        variant="subheading"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.month}>
        {month.format('MMMM YYYY')}
      </Text>
      {renderButton('chevron-right', 'Next month', 1)}
      {hasYearButtons &&
        renderButton('chevron-double-right', 'Next year', MONTHS_PER_YEAR)}
    </View>
  );
}

/** Picks one day from `minDate` to `maxDate`. Every date is an ISO date string. */
export function Calendar({value, minDate, maxDate, onChange}) {
  const [month, setMonth] = useState(() => getUkMoment(value).startOf('month'));
  return (
    <View style={styles.calendar}>
      <MonthSelector
        month={month}
        minDate={minDate}
        maxDate={maxDate}
        onChange={setMonth}
      />
      <View role="radiogroup" aria-label="Day" style={styles.grid}>
        {WEEKDAY_LABELS.map(label => (
          <View key={label} aria-hidden style={styles.cell}>
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {label}
            </Text>
          </View>
        ))}
        {listMonthCells(month).map((date, index) => (
          <View key={date ?? index} style={[styles.cell, styles.dayCell]}>
            {date && (
              <Day
                date={date}
                isSelected={date === value}
                isDisabled={date < minDate || date > maxDate}
                onPress={() => onChange(date)}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need more than the content width of a 320-point screen.
  calendar: {marginHorizontal: -10},
  header: {flexDirection: 'row', alignItems: 'center'},
  month: {flex: 1},
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 2},
  cell: {width: '14.28%', alignItems: 'center'},
  dayCell: {height: sizes.touchTarget},
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selectedDay: {backgroundColor: colors.primary},
});
