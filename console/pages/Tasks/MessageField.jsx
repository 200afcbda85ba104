import {createRequiredRules} from '../../../src/utils/validation';
import {maxLengths} from '../../api';
import {TextField} from '../../components/Fields';

const RULES = createRequiredRules('Write something first.');

export function MessageField(props) {
  return (
    <TextField
      isMultiline
      name="text"
      maxLength={maxLengths.OperatorTextInput.text}
      rules={RULES}
      {...props}
    />
  );
}
