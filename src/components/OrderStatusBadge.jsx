import {Badge} from './Badge';

const BADGES_BY_STATUS = {
  placed: {label: 'Placed', tone: 'primary'},
  delivered: {label: 'Delivered', tone: 'success'},
  problem: {label: 'Problem', tone: 'error'},
  closed: {label: 'Closed', tone: 'neutral'},
};

export function OrderStatusBadge({status}) {
  return <Badge {...BADGES_BY_STATUS[status]} />;
}
