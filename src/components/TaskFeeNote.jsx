import {useGetFeeRatesQuery} from '../api';
import {TASK_TYPES} from '../utils/tasks';
import {Text} from './Text';

/** What a task of `type` costs. */
export function TaskFeeNote({type, ...props}) {
  const rate = useGetFeeRatesQuery().data?.[type];
  return (
    <Text color="textMuted" {...props}>
      <Text variant="label">Free unless it works.</Text>
      {rate && ` Then ${rate.percent}% ${TASK_TYPES[type].feeBasis}, once.`}
    </Text>
  );
}
