import {getUkMoment, parseTypedDate} from '../utils/dates';
import {FormField} from './FormField';

function validateDate(text, allowsFuture) {
  if (text.trim() === '') {
    return true;
  }
  const date = parseTypedDate(text);
  if (!date) {
    return 'Enter the day, month and year, like 14/11/2026.';
  }
  const isFuture = getUkMoment(date).isAfter(getUkMoment(), 'day');
  return allowsFuture || !isFuture || 'That date hasn’t happened yet.';
}

/** An optional typed date. Convert its text with formatDateForInput and parseTypedDate. */
export function DateField({allowsFuture = true, ...props}) {
  return (
    <FormField
      icon="calendar-outline"
      placeholder="DD/MM/YYYY"
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      maxLength={20}
      rules={{validate: text => validateDate(text, allowsFuture)}}
      {...props}
    />
  );
}
