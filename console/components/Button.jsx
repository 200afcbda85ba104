import {mdiLoading} from '@mdi/js';

import styles from './Button.module.css';
import {Icon} from './Icon';

/** `variant` is action, primary, outline or text. A busy button keeps the focus and ignores clicks. */
export function Button({
  variant = 'outline',
  icon,
  isBusy = false,
  onClick,
  children,
  ...props
}) {
  return (
    <button
      type="button"
      className={`${styles.button} ${styles[variant]}`}
      aria-busy={isBusy}
      onClick={isBusy ? undefined : onClick}
      {...props}>
      {isBusy && <Icon path={mdiLoading} className={styles.spinner} />}
      {icon && !isBusy && <Icon path={icon} />}
      {children}
    </button>
  );
}
