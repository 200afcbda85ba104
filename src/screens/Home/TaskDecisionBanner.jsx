import {useNavigation} from '@react-navigation/native';

import {flattenPages, useListTasksPagesQuery} from '../../api';
import {Banner} from '../../components/Banner';
import {openTask} from '../../navigation/openTask';
import {formatPence} from '../../utils/money';

function describeDecision({decision: {offer, title}, provider}) {
  return offer?.yearlySavingPence > 0 && provider
    ? `Save ${formatPence(offer.yearlySavingPence)} a year with ${provider.name}`
    : title;
}

/** Links to the newest task that needs a decision. Renders nothing without one. */
export function TaskDecisionBanner() {
  const navigation = useNavigation();
  const {data} = useListTasksPagesQuery({status: 'needs_decision'});
  const [task] = flattenPages(data);
  if (!task) {
    return null;
  }
  const {offer} = task.decision;
  const isOffer = offer !== null && offer.kind !== 'exit_fee';
  return (
    <Banner
      tone="warning"
      icon={isOffer ? 'tag-outline' : 'comment-question-outline'}
      title={isOffer ? 'An offer is waiting for you' : 'A task needs you'}
      message={describeDecision(task)}
      onPress={() => openTask(navigation, task)}
    />
  );
}
