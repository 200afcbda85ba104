import {mdiMagnify} from '@mdi/js';

import {Icon} from './Icon';
import styles from './SearchField.module.css';

const MAX_SEARCH_LENGTH = 100;

export function SearchField({label, placeholder, value, onChange}) {
  return (
    <div className={styles.search}>
      <Icon path={mdiMagnify} />
      <input
        type="search"
        aria-label={label}
        placeholder={placeholder}
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChange={event => onChange(event.target.value)}
      />
    </div>
  );
}
