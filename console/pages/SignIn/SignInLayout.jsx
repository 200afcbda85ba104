import {useIsOffline} from '../../../src/hooks/useIsOffline';
import {Logo} from '../../components/Logo';
import {Notice} from '../../components/Notice';
import {PageHeading} from '../../components/PageHeading';
import styles from './SignInLayout.module.css';

export function SignInLayout({title, description, children}) {
  const isOffline = useIsOffline();
  return (
    <main className={styles.page}>
      <Logo />
      <div className={styles.card}>
        <header aria-live="polite">
          <PageHeading title={title} />
          <p>{description}</p>
        </header>
        {isOffline && (
          <Notice tone="error">You’re offline. Reconnect to sign in.</Notice>
        )}
        {children}
      </div>
    </main>
  );
}
