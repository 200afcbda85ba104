import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {getErrorMessage} from '../../api';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StepIndicator} from '../../components/StepIndicator';
import {Text} from '../../components/Text';
import {useDevice} from '../../device/DeviceContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {spacing} from '../../theme';
import {PairChoice} from './PairChoice';
import {useTasteTest} from './useTasteTest';

export function TasteTestSteps({firstPair, pairCount}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {haptics} = useDevice();
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const {step, submission, isSubmitting, result, submitAnswer, undoAnswer} =
    useTasteTest(firstPair);
  const hasAnswers = step.answers.length > 0;
  const pairNumber = step.answers.length + 1;
  const errorMessage = submission?.error && getErrorMessage(submission.error);

  useAnnouncement(errorMessage ?? `Pair ${pairNumber} of ${pairCount}`);
  useHardwareBack(hasAnswers && !isConfirmingExit, () =>
    setIsConfirmingExit(true),
  );

  useEffect(() => {
    if (result) {
      navigation.replace('TasteResult', {result});
    }
  }, [result, navigation]);

  function chooseProduct(productId) {
    haptics.playLightImpact();
    submitAnswer(productId);
  }

  const header = (
    <ScreenHeader
      isModal
      title={`${pairNumber} of ${pairCount}`}
      onBack={hasAnswers ? () => setIsConfirmingExit(true) : undefined}
      action={
        <IconButton
          icon="arrow-u-left-top"
          label="Undo last answer"
          isDisabled={!hasAnswers || isSubmitting}
          onPress={undoAnswer}
        />
      }
    />
  );

  return (
    <Screen
      header={header}
      offlineMessage="You’re offline. Reconnect to carry on.">
      <View
        style={[styles.content, {paddingBottom: insets.bottom + spacing.sm}]}>
        <StepIndicator currentStep={pairNumber} stepCount={pairCount} />
        <Text
          role="heading"
          variant="title"
          align="center"
          maxFontSizeMultiplier={1.3}>
          Which is more you?
        </Text>
        <PairChoice
          pair={step.pair}
          chosenProductId={submission?.chosenProductId}
          isDisabled={isSubmitting}
          onChoose={chooseProduct}
        />
        {errorMessage ? (
          <Banner
            tone="error"
            message={errorMessage}
            actionLabel="Retry"
            onPress={() => submitAnswer(submission.chosenProductId)}
          />
        ) : (
          <Button
            variant="link"
            label="Skip this pair"
            isLoading={isSubmitting}
            onPress={() => submitAnswer(null)}
          />
        )}
      </View>
      <ConfirmSheet
        isOpen={isConfirmingExit}
        title="Leave the taste test?"
        message="Your answers so far won’t be saved."
        confirmLabel="Leave"
        cancelLabel="Keep going"
        isDestructive
        onConfirm={() => navigation.goBack()}
        onClose={() => setIsConfirmingExit(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter},
});
