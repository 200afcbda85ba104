import {useWatch} from 'react-hook-form';

import {formatWeekdayDate} from '../../src/utils/dates';
import {TextField} from './Fields';

// Without a maximum, a browser accepts years of six digits.
const MAX_VALUES = {date: '2099-12-31', 'datetime-local': '2099-12-31T23:59'};

/** Repeats the date in words, because the browser's language decides the order of day and month. */
export function DateField({name, type = 'date', ...props}) {
  const value = useWatch({name});
  return (
    <TextField
      name={name}
      type={type}
      max={MAX_VALUES[type]}
      hint={value && formatWeekdayDate(value)}
      {...props}
    />
  );
}
