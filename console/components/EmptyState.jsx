import {getToneStyle} from '../theme/getToneStyle';
import styles from './EmptyState.module.css';
import {Icon} from './Icon';

/** `children` is the next step, such as a button. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  children,
  ...props
}) {
  return (
    <div className={styles.emptyState} {...props}>
      <span className={styles.tile} style={getToneStyle(tone)}>
        <Icon path={icon} size={36} />
      </span>
      <h2>{title}</h2>
      <p>{message}</p>
      {children}
    </div>
  );
}
