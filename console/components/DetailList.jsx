import styles from './DetailList.module.css';

/** Shows each entry of `valuesByLabel` that has a value. */
export function DetailList({valuesByLabel}) {
  const rows = Object.entries(valuesByLabel).filter(([, value]) => value);
  return (
    <dl className={styles.list}>
      {rows.map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
