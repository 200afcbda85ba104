import {useState} from 'react';

import {isOpen} from '../tasks';
import {AskCustomerForm} from './AskCustomerForm';
import styles from './Composer.module.css';
import {EmailProviderForm} from './EmailProviderForm';
import {NoteForm} from './NoteForm';
import {OfferForm} from './OfferForm';

const NOTE_ACTION = {label: 'Log call or note', ActionForm: NoteForm};
const ACTIONS = [
  {label: 'Ask customer', ActionForm: AskCustomerForm},
  {label: 'Email provider', ActionForm: EmailProviderForm},
  {label: 'Enter offer', ActionForm: OfferForm},
  NOTE_ACTION,
];

export function Composer({task}) {
  const [selectedAction, setSelectedAction] = useState(
    isOpen(task) ? ACTIONS[0] : NOTE_ACTION,
  );
  // The selected form stays if the task ends meanwhile, so that its text can still be copied.
  const actions = ACTIONS.filter(
    action =>
      isOpen(task) || action === selectedAction || action === NOTE_ACTION,
  );
  const {ActionForm} = selectedAction;

  return (
    <section aria-label="Actions" className={styles.composer}>
      <div className={styles.chips}>
        {actions.map(action => (
          <button
            key={action.label}
            type="button"
            aria-pressed={action === selectedAction}
            onClick={() => setSelectedAction(action)}>
            {action.label}
          </button>
        ))}
      </div>
      <ActionForm task={task} />
    </section>
  );
}
