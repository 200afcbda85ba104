import {useGetAlertSummaryQuery} from '../../api';
import {EmptyState} from '../../components/EmptyState';
import {EmptyTab} from '../Savings/EmptyTab';
import {AddSourceButtons} from './AddSourceButtons';
import {AlertLinks} from './AlertLinks';

const SIDE_ICONS = ['content-duplicate', 'trending-up'];

export function NoAlerts({listProps}) {
  const hasAccounts = useGetAlertSummaryQuery().data?.hasAccounts;
  return (
    <EmptyTab header={hasAccounts && <AlertLinks />} listProps={listProps}>
      {hasAccounts ? (
        <EmptyState
          icon="check-circle-outline"
          sideIcons={SIDE_ICONS}
          title="All clear"
          message="Nothing in your transactions needs a look."
        />
      ) : (
        <EmptyState
          icon="bank-outline"
          sideIcons={SIDE_ICONS}
          title="No alerts yet"
          message="We can spot double charges, price rises and forgotten subscriptions.">
          <AddSourceButtons />
        </EmptyState>
      )}
    </EmptyTab>
  );
}
