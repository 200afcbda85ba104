import {useState} from 'react';
import {View} from 'react-native';

import {getErrorMessage, useReportCheckoutFailureMutation} from '../../api';
import {Button} from '../../components/Button';
import {Checkbox} from '../../components/Checkbox';
import {FieldError} from '../../components/FieldError';
import {OptionCard} from '../../components/OptionCard';
import {Text} from '../../components/Text';
import {formatLineTitle} from './failureWording';

const REASONS = [
  {
    value: 'sold_out',
    icon: 'package-variant-remove',
    title: 'It had sold out',
    lineQuestion: 'Which had sold out?',
  },
  {
    value: 'price_increased',
    icon: 'trending-up',
    title: 'The price was higher',
    lineQuestion: 'Which cost more?',
  },
  {
    value: 'broken_link',
    icon: 'link-variant-off',
    title: 'The link didn’t work',
  },
];

function LinePicker({question, lines, offerIds, onChange}) {
  return (
    <View role="group" aria-label={question}>
      <Text variant="label">{question} (optional)</Text>
      {lines.map(line => (
        <Checkbox
          key={line.offerId}
          label={formatLineTitle(line)}
          isChecked={offerIds.includes(line.offerId)}
          onChange={isChecked =>
            onChange(
              isChecked
                ? [...offerIds, line.offerId]
                : offerIds.filter(id => id !== line.offerId),
            )
          }
        />
      ))}
    </View>
  );
}

export function FailureForm({checkout, onOpenForm, onClose}) {
  const [reason, setReason] = useState(null);
  const [offerIds, setOfferIds] = useState([]);
  const [reportFailure, {isLoading, error}] =
    useReportCheckoutFailureMutation();

  async function submitReason() {
    const result = await reportFailure({
      checkoutId: checkout.id,
      checkoutFailureInput: {
        reason: reason.value,
        offerIds: reason.lineQuestion ? offerIds : [],
      },
    });
    if (!result.error) {
      onClose();
    }
  }

  return (
    <>
      <Text variant="bodyLarge" color="textMuted">
        We’ll refund our fee for {checkout.retailer.name} and put everything
        back in your basket.
      </Text>
      {REASONS.map(option => (
        <OptionCard
          key={option.value}
          icon={option.icon}
          title={option.title}
          isSelected={option === reason}
          onPress={() => setReason(option)}
        />
      ))}
      {reason?.lineQuestion && checkout.lines.length > 1 && (
        <LinePicker
          question={reason.lineQuestion}
          lines={checkout.lines}
          offerIds={offerIds}
          onChange={setOfferIds}
        />
      )}
      <FieldError message={error && getErrorMessage(error)} />
      <Button
        label="Refund my fee"
        isLoading={isLoading}
        isDisabled={reason === null}
        onPress={submitReason}
      />
      <Button
        variant="link"
        label="I just changed my mind"
        onPress={() => onOpenForm('removal')}
      />
    </>
  );
}
