import {getToneStyle} from '../theme/getToneStyle';
import styles from './Badge.module.css';

export function Badge({label, tone = 'neutral'}) {
  return (
    <span className={styles.badge} style={getToneStyle(tone)}>
      {label}
    </span>
  );
}
