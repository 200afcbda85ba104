import {getErrorCode, getErrorMessage} from '../../api';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {ImportGuide} from './ImportGuide';

export function StatementProblem({error, fileName, onChooseSpendingSign}) {
  const message = getErrorMessage(error);
  useAnnouncement(message);

  if (getErrorCode(error) === 'statement_ambiguous_signs') {
    return (
      <>
        <Banner
          tone="warning"
          icon="help-circle-outline"
          title={`A question about ${fileName}`}
          message={message}
        />
        <Button
          variant="secondary"
          label="With a minus, like −9.99"
          onPress={() => onChooseSpendingSign(false)}
        />
        <Button
          variant="secondary"
          label="Without one, like 9.99"
          onPress={() => onChooseSpendingSign(true)}
        />
      </>
    );
  }
  const lineNumber = error.data?.lineNumber;
  return (
    <>
      <Banner
        tone="error"
        icon="alert-circle-outline"
        title={
          lineNumber
            ? `Check row ${lineNumber} of ${fileName}`
            : `We couldn’t read ${fileName}`
        }
        message={message}
      />
      <ImportGuide />
    </>
  );
}
