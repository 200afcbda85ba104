import {mdiChevronDown} from '@mdi/js';

import {Icon} from './Icon';
import styles from './Select.module.css';

/** A compact select. A form uses SelectField. */
export function Select({labelsByValue, ...props}) {
  return (
    <span className={styles.select}>
      <select {...props}>
        {Object.entries(labelsByValue).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <Icon path={mdiChevronDown} size={16} />
    </span>
  );
}
