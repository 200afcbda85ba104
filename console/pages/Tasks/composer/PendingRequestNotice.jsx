import {Notice} from '../../../components/Notice';

export function PendingRequestNotice({task}) {
  if (task.status !== 'needs_decision') {
    return null;
  }
  return (
    <Notice tone="warning">
      This replaces the request they haven’t answered yet.
    </Notice>
  );
}
