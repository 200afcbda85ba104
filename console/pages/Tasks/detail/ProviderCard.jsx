import {Link} from 'react-router';

import {capitalizeFirstLetter} from '../../../../src/utils/text';
import {useProposeEscalationMutation} from '../../../api';
import {ActionButton} from '../../../components/ActionButton';
import {Card} from '../../../components/Card';
import {DetailList} from '../../../components/DetailList';

export function ProviderCard({task}) {
  const {provider, escalationRoute} = task;
  const [proposeEscalation] = useProposeEscalationMutation();
  const canProposeEscalation =
    escalationRoute &&
    task.status === 'in_progress' &&
    task.queueReason !== 'escalation_approved';

  return (
    <Card
      title="Provider"
      action={
        <Link aria-label="Edit provider" to={`/providers/${provider.id}`}>
          Edit
        </Link>
      }>
      <p>{provider.contactEmail ?? 'No address yet'}</p>
      <DetailList
        valuesByLabel={{
          Phone: provider.phone && (
            <a href={`tel:${provider.phone.replaceAll(' ', '')}`}>
              {provider.phone}
            </a>
          ),
          'Dispute scheme': escalationRoute && (
            <a
              href={escalationRoute.websiteUrl}
              target="_blank"
              rel="noreferrer">
              {capitalizeFirstLetter(escalationRoute.name)}
            </a>
          ),
        }}
      />
      {canProposeEscalation && (
        <ActionButton
          onAction={() => proposeEscalation({taskId: task.id}).unwrap()}>
          Ask customer to escalate
        </ActionButton>
      )}
    </Card>
  );
}
