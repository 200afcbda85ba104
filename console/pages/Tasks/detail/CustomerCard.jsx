import {formatAddress} from '../../../../src/utils/addresses';
import {Card} from '../../../components/Card';
import {DetailList} from '../../../components/DetailList';
import {AssigneeSelect} from './AssigneeSelect';

export function CustomerCard({task}) {
  const {name, email, phone, address} = task.customer;
  return (
    <Card title="Customer">
      <div>
        <p>{name}</p>
        <p>{email}</p>
        {address && <small>{formatAddress(address)}</small>}
      </div>
      <DetailList
        valuesByLabel={{
          Phone: phone,
          Account: task.accountNumber,
          Order: task.order?.orderNumber,
          'Assigned to': <AssigneeSelect task={task} />,
        }}
      />
    </Card>
  );
}
