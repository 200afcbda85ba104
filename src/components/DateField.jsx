import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {
  formatDateForInput,
  formatIsoDate,
  getUkMoment,
  parseTypedDate,
} from '../utils/dates';
import {BottomSheet} from './BottomSheet';
import {Calendar} from './Calendar';
import {FormField} from './FormField';
import {IconButton} from './IconButton';

/** How far the calendar reaches from today. A more distant date can be typed. */
const CALENDAR_RANGE_YEARS = 6;

function validateDate(text, allowsFuture) {
  if (text.trim() === '') {
    return true;
  }
  const date = parseTypedDate(text);
  if (!date) {
    return 'Enter the day, month and year, like 14/11/2026.';
  }
  return (
    allowsFuture || date <= formatIsoDate() || 'That date hasn’t happened yet.'
  );
}

function addYearsToToday(yearCount) {
  return formatIsoDate(getUkMoment().add(yearCount, 'years'));
}

/** An optional date, typed or picked. Convert its text with formatDateForInput and parseTypedDate. */
export function DateField({control, name, allowsFuture = true, ...props}) {
  const controllerProps = {
    control,
    name,
    rules: {validate: text => validateDate(text, allowsFuture)},
  };
  const {field} = useController(controllerProps);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectDate(date) {
    field.onChange(formatDateForInput(date));
    setIsCalendarOpen(false);
  }

  return (
    <>
      <FormField
        placeholder="DD/MM/YYYY"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        maxLength={20}
        trailing={
          <IconButton
            icon="calendar-outline"
            label="Choose from a calendar"
            color="primary"
            onPress={() => setIsCalendarOpen(true)}
            style={styles.button}
          />
        }
        {...controllerProps}
        {...props}
      />
      <BottomSheet
        title="Choose a date"
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}>
        <Calendar
          value={parseTypedDate(field.value) ?? undefined}
          minDate={addYearsToToday(-CALENDAR_RANGE_YEARS)}
          maxDate={addYearsToToday(allowsFuture ? CALENDAR_RANGE_YEARS : 0)}
          onChange={selectDate}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {marginRight: -10},
});
