import {useNavigation} from '@react-navigation/native';

import {useGetCapabilitiesQuery} from '../../api';
import {Badge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import {usePaymentMethod} from '../../hooks/usePaymentMethod';
import {formatPaymentMethod} from '../../utils/paymentMethods';
import {Section} from './Section';

function LinkRow({routeName, ...props}) {
  const navigation = useNavigation();
  return <ListRow onPress={() => navigation.navigate(routeName)} {...props} />;
}

function PaymentMethodLink() {
  const {paymentMethod, overduePence} = usePaymentMethod();
  return (
    <LinkRow
      icon="credit-card-outline"
      tone="violet"
      title="Payment method"
      subtitle={paymentMethod && formatPaymentMethod(paymentMethod)}
      trailing={
        overduePence > 0 ? <Badge tone="error" label="Fee due" /> : null
      }
      routeName="PaymentMethod"
    />
  );
}

export function LinkSections() {
  const {data: capabilities} = useGetCapabilitiesQuery();
  return (
    <>
      <Section title="Shopping">
        <LinkRow
          icon="palette-outline"
          tone="accent"
          title="Your taste"
          subtitle="Styles, likes and budget"
          routeName="YourTaste"
        />
        <LinkRow
          icon="trending-down"
          tone="accent"
          title="Price alerts"
          routeName="PriceWatches"
        />
      </Section>
      <Section title="Saving">
        <LinkRow
          icon="calendar-clock-outline"
          tone="blue"
          title="Contract reminders"
          routeName="ContractReminders"
        />
        {capabilities?.bankConnections && (
          <LinkRow
            icon="bank-outline"
            tone="blue"
            title="Bank connections"
            routeName="BankConnections"
          />
        )}
        <LinkRow
          icon="file-table-outline"
          tone="blue"
          title="Imported statements"
          routeName="Statements"
        />
      </Section>
      <Section title="Fees">
        {capabilities?.feePayments && <PaymentMethodLink />}
        <LinkRow
          icon="receipt-text-outline"
          tone="violet"
          title="Fee history"
          routeName="FeeHistory"
        />
        <LinkRow
          icon="percent-outline"
          tone="violet"
          title="How fees work"
          routeName="HowFeesWork"
        />
      </Section>
    </>
  );
}
