import {Headline} from '../../components/Headline';
import {ListRow} from '../../components/ListRow';
import {formatPence} from '../../utils/money';
import {formatCount} from '../../utils/text';
import {Section} from '../Settings/Section';

export function DeletionEffects({preview}) {
  const {activeTaskCount, bankConnectionCount, feeDuePence, refundDuePence} =
    preview;
  return (
    <>
      <Headline
        title="Before you go"
        subtitle="This can’t be undone. Orders you’ve placed with shops aren’t affected."
      />
      <Section title="Straight away">
        <ListRow
          icon="logout"
          title="You’re signed out everywhere"
          subtitle="You can start afresh at any time."
        />
        {activeTaskCount > 0 && (
          <ListRow
            icon="close-circle-outline"
            tone="warning"
            title={`We cancel ${formatCount(activeTaskCount, 'task')}`}
            subtitle="There’s no fee, and we tell any company we’ve written to."
          />
        )}
        {bankConnectionCount > 0 && (
          <ListRow
            icon="bank-off-outline"
            tone="blue"
            title={`We disconnect ${formatCount(bankConnectionCount, 'bank')}`}
            subtitle="We stop reading your transactions."
          />
        )}
      </Section>
      <Section title="Within 30 days">
        {feeDuePence > 0 && (
          <ListRow
            icon="credit-card-outline"
            tone="violet"
            title={`${formatPence(feeDuePence)} in fees is still due`}
            subtitle="If you’ve saved a card, we’ll try it before removing it."
          />
        )}
        {refundDuePence > 0 && (
          <ListRow
            icon="cash-refund"
            tone="success"
            title={`We refund ${formatPence(refundDuePence)}`}
            subtitle="It goes back to the card you paid with."
          />
        )}
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title="We erase your data"
          subtitle="Details, chats, orders, tasks, files and bank data. We keep fee amounts for our accounts, with nothing that identifies you."
        />
      </Section>
    </>
  );
}
