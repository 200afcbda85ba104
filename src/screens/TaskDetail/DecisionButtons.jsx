import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {FieldError} from '../../components/FieldError';
import {useIsOffline} from '../../hooks/useIsOffline';
import {spacing} from '../../theme';

/** `onAccept` replaces the plain acceptance, for a decision that needs an answer. */
export function DecisionButtons({
  decision,
  submission,
  isAcceptDisabled = false,
  onAccept,
}) {
  const isOffline = useIsOffline();
  const {submitDecision, pendingInput, errorMessage} = submission;
  const isAccepting = pendingInput?.isAccepted === true;
  const isRejecting = pendingInput?.isAccepted === false;
  return (
    <>
      <FieldError message={errorMessage} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={decision.rejectLabel}
          isLoading={isRejecting}
          isDisabled={isOffline || isAccepting}
          onPress={() => submitDecision({isAccepted: false})}
          style={styles.button}
        />
        <Button
          label={decision.acceptLabel}
          isLoading={isAccepting}
          isDisabled={isOffline || isRejecting || isAcceptDisabled}
          onPress={onAccept ?? (() => submitDecision({isAccepted: true}))}
          style={styles.button}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, paddingHorizontal: spacing.sm},
});
