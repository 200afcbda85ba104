import {NavLink} from 'react-router';

import {PageHeading} from './PageHeading';
import styles from './SplitPage.module.css';

/** A list beside the selected item's detail. A narrow window shows one of the two. */
export function SplitPage({
  title,
  action,
  controls,
  list,
  hasSelection,
  children,
}) {
  return (
    <div className={styles.page} data-has-selection={hasSelection}>
      <div className={styles.listPane}>
        <header>
          <div className={styles.titleRow}>
            <PageHeading title={title} />
            {action}
          </div>
          {controls}
        </header>
        <div className={styles.list}>{list}</div>
      </div>
      <div className={styles.detailPane}>{children}</div>
    </div>
  );
}

/** A row of the list. `children` go under its description. */
export function ListLink({to, title, caption, description, children}) {
  return (
    <li>
      <NavLink to={to} className={styles.link}>
        <span className={styles.line}>
          <strong>{title}</strong>
          <small>{caption}</small>
        </span>
        <span className={styles.description}>{description}</span>
        <span className={styles.line}>{children}</span>
      </NavLink>
    </li>
  );
}
