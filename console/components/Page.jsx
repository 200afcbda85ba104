import styles from './Page.module.css';
import {PageHeading} from './PageHeading';

/** A page of one column. */
export function Page({title, description, actions, children}) {
  return (
    <div className={styles.page}>
      <header>
        <div className={styles.heading}>
          <PageHeading title={title} />
          <p>{description}</p>
        </div>
        {actions}
      </header>
      {children}
    </div>
  );
}
