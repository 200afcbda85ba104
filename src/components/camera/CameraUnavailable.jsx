import {useDevice} from '../../device/DeviceContext';
import {usePickFile} from '../../hooks/usePickFile';
import {UPLOAD_FORMATS} from '../../utils/files';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {FieldError} from '../FieldError';
import {Screen} from '../Screen';
import {ScreenHeader} from '../ScreenHeader';

const DENIED_WORDING = {
  title: 'Tuppence can’t use your camera',
  message: 'Choose a photo or PDF instead, or allow the camera in Settings.',
};
const MISSING_WORDING = {
  title: 'We can’t find a camera',
  message: 'Choose a photo or PDF instead.',
};

export function CameraUnavailable({isDenied, onSubmit, onClose}) {
  const {camera} = useDevice();
  const {pickFile, errorMessage} = usePickFile(UPLOAD_FORMATS, file =>
    onSubmit([file]),
  );
  return (
    <Screen header={<ScreenHeader isModal onBack={onClose} />}>
      <EmptyState
        icon="camera-off-outline"
        sideIcons={['file-document-outline', 'image-outline']}
        {...(isDenied ? DENIED_WORDING : MISSING_WORDING)}>
        <FieldError message={errorMessage} />
        <Button label="Choose a file instead" onPress={pickFile} />
        {isDenied && (
          <Button
            label="Open Settings"
            variant="link"
            onPress={camera.openSettings}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
