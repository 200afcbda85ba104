import {colors} from '../../src/theme';
import styles from './Logo.module.css';

/** For a dark background. */
export function Logo() {
  return (
    <div role="img" aria-label="Tuppence" className={styles.logo}>
      <svg width={36} height={24}>
        <circle cx={12} cy={12} r={12} fill={colors.primaryLight} />
        <circle cx={24} cy={12} r={12} fill={colors.action} />
        <path
          d="M18 1.608a12 12 0 0 1 0 20.784a12 12 0 0 1 0-20.784"
          fill={colors.primaryDark}
        />
      </svg>
      tuppence
    </div>
  );
}
