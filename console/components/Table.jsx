import styles from './Table.module.css';

/** `children` are the rows. */
export function Table({label, headings, children}) {
  return (
    <div className={styles.frame}>
      <table aria-label={label}>
        <thead>
          <tr>
            {headings.map(heading => (
              <th key={heading} scope="col">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}
