import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';

import {useGetAccountQuery} from '../../api';
import {getAddressFormValues} from '../../components/AddressFields';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignOutSheet} from '../../components/SignOutSheet';
import {StepIndicator} from '../../components/StepIndicator';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {spacing} from '../../theme';
import {AddressStep} from './AddressStep';
import {NameStep} from './NameStep';
import {StepForm} from './StepForm';
import {TasteStep} from './TasteStep';
import {useSaveProfile} from './useSaveProfile';

export function ProfileSetupScreen() {
  const {data: account} = useGetAccountQuery();
  const {saveName, saveTaste, saveAddress} = useSaveProfile(account);
  const [stepIndex, setStepIndex] = useState(0);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const draftRef = useRef({
    name: account?.name ?? '',
    email: account?.pendingEmail ?? '',
    taste: {likes: [], dislikes: [], budgetMinPence: 0, budgetMaxPence: null},
    ...getAddressFormValues(),
  });

  const steps = [
    {Fields: NameStep, save: saveName},
    {Fields: TasteStep, save: saveTaste},
    // Saving an address completes the profile, and the navigator then opens Home.
    {Fields: AddressStep, save: saveAddress},
  ];
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;

  async function saveStep(values) {
    await step.save(values);
    if (!isLastStep) {
      setStepIndex(stepIndex + 1);
    }
  }

  function goBack() {
    if (stepIndex === 0) {
      setIsSigningOut(true);
    } else {
      setStepIndex(stepIndex - 1);
    }
  }

  useHardwareBack(stepIndex > 0, goBack);

  return (
    <Screen
      header={<ScreenHeader title="Set up your profile" onBack={goBack} />}
      offlineMessage="You’re offline. Reconnect to carry on.">
      <StepIndicator
        currentStep={stepIndex + 1}
        stepCount={steps.length}
        style={styles.steps}
      />
      <StepForm
        key={stepIndex}
        Fields={step.Fields}
        draftRef={draftRef}
        needsEmail={!account?.email}
        submitLabel={isLastStep ? 'Finish' : 'Continue'}
        onSave={saveStep}
      />
      <SignOutSheet
        isOpen={isSigningOut}
        onClose={() => setIsSigningOut(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: {marginHorizontal: spacing.gutter, marginVertical: spacing.xs},
});
