import styles from './Card.module.css';

export function Card({title, action, children}) {
  return (
    <section aria-label={title} className={styles.card}>
      <header>
        <h3>{title}</h3>
        {action}
      </header>
      {children}
    </section>
  );
}
