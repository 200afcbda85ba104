import styles from './DetailHeader.module.css';

/** Spares keyboard users the rest of the list after following one of its links. */
function focusAfterLink(heading) {
  if (document.activeElement instanceof HTMLAnchorElement) {
    heading?.focus();
  }
}

export function DetailHeader({title, badge, description}) {
  return (
    <header className={styles.header}>
      <h2 ref={focusAfterLink} tabIndex={-1}>
        {title}
      </h2>
      {badge}
      <p>{description}</p>
    </header>
  );
}
