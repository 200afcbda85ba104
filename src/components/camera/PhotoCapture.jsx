import {useState} from 'react';
import {Image, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useDevice} from '../../device/DeviceContext';
import {useIsForeground} from '../../hooks/useIsForeground';
import {colors, spacing} from '../../theme';
import {capitalizeFirstLetter} from '../../utils/text';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {ReviewControls, ShutterButton, TorchSwitch} from './CameraControls';
import {FramingGuide} from './FramingGuide';
import {PhotoStrip} from './PhotoStrip';
import {usePhotos} from './usePhotos';

const WORDING_BY_SUBJECT = {
  bill: {
    noun: 'page',
    captureHint: 'Lay the bill flat and fit it inside the corners.',
    reviewHint: 'Can you read every word?',
  },
  evidence: {
    noun: 'photo',
    captureHint: 'Get close enough to show the detail.',
    reviewHint: 'Is it clear and in focus?',
  },
};
const FAILURE_HINT = 'The camera had a problem. Please try again.';

/** `rearCamera` is null while the user is being asked for permission. */
export function PhotoCapture({
  rearCamera,
  subject,
  maxPhotoCount,
  onSubmit,
  onClose,
}) {
  const {noun, captureHint, reviewHint} = WORDING_BY_SUBJECT[subject];
  const {Viewfinder} = useDevice().camera;
  const {top: paddingTop, bottom: paddingBottom} = useSafeAreaInsets();
  const isForeground = useIsForeground();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const {viewfinderRef, photos, index, selectedPhoto, status, ...actions} =
    usePhotos(noun);
  const hint = selectedPhoto ? reviewHint : captureHint;

  return (
    <View style={[styles.screen, {paddingTop, paddingBottom}]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.header}>
        <IconButton
          icon="close"
          label="Close camera"
          color="textInverse"
          onPress={onClose}
        />
        <Text role="heading" variant="subheading" color="textInverse">
          {capitalizeFirstLetter(noun)} {index + 1}
        </Text>
        {selectedPhoto ? (
          <IconButton
            icon="trash-can-outline"
            label={`Delete ${noun}`}
            color="textInverse"
            onPress={actions.deletePhoto}
          />
        ) : (
          <TorchSwitch
            isOn={isTorchOn}
            isDisabled={!rearCamera?.hasTorch}
            onChange={setIsTorchOn}
          />
        )}
      </View>

      <View style={styles.viewport}>
        {rearCamera && (
          <Viewfinder
            ref={viewfinderRef}
            rearCamera={rearCamera}
            isActive={isForeground}
            isTorchOn={isTorchOn && !selectedPhoto}
            onError={actions.reportFailure}
            style={StyleSheet.absoluteFill}
          />
        )}
        {selectedPhoto ? (
          <Image
            source={{uri: selectedPhoto.uri}}
            resizeMode="contain"
            style={styles.screen}
          />
        ) : (
          <FramingGuide />
        )}
      </View>

      <View style={styles.footer}>
        <Text aria-live="polite" color="textInverse" align="center">
          {status === 'failed' ? FAILURE_HINT : hint}
        </Text>
        <PhotoStrip
          photos={photos}
          noun={noun}
          selectedPhoto={selectedPhoto}
          onSelect={actions.selectPhoto}
        />
        {selectedPhoto ? (
          <ReviewControls
            noun={noun}
            photoCount={photos.length}
            canAdd={photos.length < maxPhotoCount}
            onRetake={actions.startRetake}
            onAdd={actions.startNextPhoto}
            onSubmit={() => onSubmit(photos)}
          />
        ) : (
          <ShutterButton
            isDisabled={!rearCamera || status === 'capturing'}
            onPress={actions.capturePhoto}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.text},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  viewport: {flex: 1, overflow: 'hidden'},
  footer: {gap: spacing.md, padding: spacing.gutter},
});
