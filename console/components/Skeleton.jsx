import styles from './Skeleton.module.css';

export function Skeleton({rowCount = 5}) {
  return (
    <div role="progressbar" aria-label="Loading" className={styles.skeleton}>
      {Array.from({length: rowCount}, (_, index) => (
        <div key={index} className={styles.row}>
          <span />
          <span />
          <span />
        </div>
      ))}
    </div>
  );
}
