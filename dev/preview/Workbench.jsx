import {useRef} from 'react';

import demoProviders from '../../server/dev/providers/behaviors.json';
import {Logo} from '../../src/components/Logo';
import sampleBillUrl from '../samples/january-bill.pdf';
import sampleStatementUrl from '../samples/joint-account.csv?url';
import {DEMO_LOGINS} from './demoLogins';

const {URLS} = import.meta.env;
const INITIAL_URL = window.location.href;

const THINGS_TO_TRY = [
  'Ask for “a bedside lamp under £80”.',
  'Add things from two shops, then prepare the checkouts.',
  'Open an order and report a problem: the shop refunds it in seconds.',
  'In Savings, lower a bill. The camera here always sees the sample bill.',
  'In Alerts, connect a demo bank or import the sample statement, then start a task.',
  'Sign in with any email or UK mobile: links and codes arrive in the mailbox.',
];

/** The wide-window preview: the app in a phone-sized frame, with demo controls beside it. */
export function Workbench() {
  const frameRef = useRef(null);

  function signIn(loginName) {
    frameRef.current.src = `/?demo=${loginName}`;
  }

  return (
    <main className="workbench">
      <iframe
        ref={frameRef}
        name="phone"
        title="Tuppence on a phone"
        src={INITIAL_URL}
      />
      <aside>
        <Logo />
        <h2>Sign in with one tap</h2>
        {Object.entries(DEMO_LOGINS).map(
          ([loginName, {title, description}]) => (
            <button
              key={loginName}
              type="button"
              onClick={() => signIn(loginName)}>
              <strong>{title}</strong>
              {description}
            </button>
          ),
        )}
        <h2>Things to try</h2>
        <ul>
          {THINGS_TO_TRY.map(suggestion => (
            <li key={suggestion}>{suggestion}</li>
          ))}
        </ul>
        <a href={sampleBillUrl} download="january-bill.pdf">
          Sample bill
        </a>
        <a href={sampleStatementUrl} download="joint-account.csv">
          Sample statement
        </a>
        <h2>What the demo providers do</h2>
        <ul>
          {demoProviders.map(({name, behavior}) => (
            <li key={name}>
              <strong>{name}:</strong> {behavior}
            </li>
          ))}
        </ul>
        <h2>Behind the scenes</h2>
        <a href={URLS.console} target="_blank" rel="noreferrer">
          Operator console
        </a>
        <a href={URLS.mailbox} target="_blank" rel="noreferrer">
          Mailbox
        </a>
        <a href={URLS.sites} target="_blank" rel="noreferrer">
          Demo shops
        </a>
        <a href={`${URLS.sites}/bank/`} target="_blank" rel="noreferrer">
          Demo banks
        </a>
      </aside>
    </main>
  );
}
