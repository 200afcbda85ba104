import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../theme';
import {formatCount} from '../../utils/text';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {IconButton} from '../IconButton';
import {Touchable} from '../Touchable';

export function TorchSwitch({isOn, isDisabled, onChange}) {
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={isOn ? 'flashlight' : 'flashlight-off'}
      label="Torch"
      color={isOn ? 'text' : 'textInverse'}
      fill={isOn ? 'action' : 'transparent'}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
    />
  );
}

export function ShutterButton({isDisabled, onPress}) {
  return (
    <Touchable
      aria-label="Take the photo"
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.shutterRing, isDisabled && styles.disabled]}>
      <View style={styles.shutter} />
    </Touchable>
  );
}

export function ReviewControls({
  noun,
  photoCount,
  canAdd,
  onRetake,
  onAdd,
  onSubmit,
}) {
  return (
    <>
      <ButtonRow>
        <Button
          label="Retake"
          icon="camera-retake-outline"
          variant="secondary"
          isCompact
          onPress={onRetake}
        />
        {canAdd && (
          <Button
            label={`Add ${noun}`}
            icon="plus"
            variant="secondary"
            isCompact
            onPress={onAdd}
          />
        )}
      </ButtonRow>
      <Button
        label={`Use ${formatCount(photoCount, noun)}`}
        onPress={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  shutterRing: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    padding: 4,
    borderWidth: 3,
    borderColor: colors.textInverse,
    borderRadius: radii.round,
  },
  shutter: {
    flex: 1,
    borderRadius: radii.round,
    backgroundColor: colors.textInverse,
  },
  disabled: {opacity: 0.4},
});
