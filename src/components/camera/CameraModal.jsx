import {useEffect, useState} from 'react';

import {useDevice} from '../../device/DeviceContext';
import {FullScreenModal} from '../FullScreenModal';
import {CameraUnavailable} from './CameraUnavailable';
import {PhotoCapture} from './PhotoCapture';

/**
 * Takes up to `maxPhotoCount` photos of a `subject`, 'bill' or 'evidence'. `onSubmit` gets them
 * as local files or, if the camera cannot be used, the file that the user picks instead.
 */
export function CameraModal({isOpen, onSubmit, onClose, ...props}) {
  function submitFiles(files) {
    onClose();
    onSubmit(files);
  }

  return (
    <FullScreenModal label="Camera" isOpen={isOpen} onClose={onClose}>
      <CameraContent onSubmit={submitFiles} onClose={onClose} {...props} />
    </FullScreenModal>
  );
}

/** Asks for permission once. Android can still ask again after a first refusal. */
function usePermissionRequest() {
  const {hasPermission, canRequestPermission, requestPermission} =
    useDevice().camera.usePermission();
  const [isRequesting, setIsRequesting] = useState(canRequestPermission);

  useEffect(() => {
    if (isRequesting) {
      requestPermission().finally(() => setIsRequesting(false));
    }
  }, [isRequesting, requestPermission]);

  return {hasPermission, isDenied: !hasPermission && !isRequesting};
}

function CameraContent({subject, maxPhotoCount, ...handlers}) {
  const {hasPermission, isDenied} = usePermissionRequest();
  const rearCamera = useDevice().camera.useRearCamera();

  if (isDenied || (hasPermission && !rearCamera)) {
    return <CameraUnavailable isDenied={isDenied} {...handlers} />;
  }
  return (
    <PhotoCapture
      rearCamera={hasPermission ? rearCamera : null}
      subject={subject}
      maxPhotoCount={maxPhotoCount}
      {...handlers}
    />
  );
}
