import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {colors, radii, sizes} from '../../theme';
import {getUkMoment} from '../../utils/dates';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** "2027-01-04", the UK date of `value` or of now. Such strings compare in date order. */
export function formatIsoDate(value) {
  return getUkMoment(value).format('YYYY-MM-DD');
}

/** Returns the month's dates, after a null for each earlier day of its first week. */
function listMonthCells(month) {
  const dates = Array.from({length: month.daysInMonth()}, (_, index) =>
    formatIsoDate(month.clone().add(index, 'days')),
  );
  return [...Array(month.isoWeekday() - 1).fill(null), ...dates];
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
        color={isSelected ? 'textInverse' : color}>
        {day.date()}
      </Text>
    </Touchable>
  );
}

/** Picks one day from `minDate` to `maxDate`. Every date is an ISO date string. */
export function Calendar({value, minDate, maxDate, onChange}) {
  const [month, setMonth] = useState(() => getUkMoment(value).startOf('month'));
  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={month.isSameOrBefore(getUkMoment(minDate), 'month')}
          onPress={() => setMonth(month.clone().subtract(1, 'month'))}
        />
        <Text variant="subheading">{month.format('MMMM YYYY')}</Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={month.isSameOrAfter(getUkMoment(maxDate), 'month')}
          onPress={() => setMonth(month.clone().add(1, 'month'))}
        />
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.grid}>
        {WEEKDAY_LABELS.map(label => (
          <View key={label} aria-hidden style={styles.cell}>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {label}
            </Text>
          </View>
        ))}
        {listMonthCells(month).map((date, index) => (
          <View key={date ?? index} style={styles.cell}>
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
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 2},
  cell: {width: '14.28%', alignItems: 'center'},
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selectedDay: {backgroundColor: colors.primary},
});
