import {Headline} from '../../components/Headline';
import {Text} from '../../components/Text';
import {formatLongDate} from '../../utils/dates';
import {AnswerForm} from './AnswerForm';
import {DecisionButtons} from './DecisionButtons';
import {OfferDetails} from './OfferDetails';
import {OwnLetter} from './OwnLetter';
import {StatusPanel} from './StatusPanel';

/** `submission` is the result of useDecisionSubmission. */
export function DecisionCard({task, submission}) {
  const {decision} = task;
  const expiresDate = decision.offer?.expiresDate;
  const Response = decision.requiresAnswer ? AnswerForm : DecisionButtons;
  return (
    <StatusPanel
      tone="warning"
      label={
        decision.requiresAnswer || decision.letter
          ? 'Over to you'
          : 'Your decision'
      }
      note={expiresDate && `Offer ends ${formatLongDate(expiresDate)}`}>
      {decision.offer ? (
        <OfferDetails task={task} />
      ) : (
        <>
          <Headline variant="heading" title={decision.title} />
          <Text variant="bodyLarge">{decision.body}</Text>
        </>
      )}
      {decision.letter && (
        <OwnLetter
          letter={decision.letter}
          recipientAddress={decision.recipientAddress}
        />
      )}
      <Response decision={decision} submission={submission} />
    </StatusPanel>
  );
}
