import {useImperativeHandle, useState} from 'react';
import {Linking} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';

import {storeLocalFile} from './localFiles';

/** Returns the rear camera, which has `hasTorch`, or undefined if there is none. */
function useRearCamera() {
  return useCameraDevice('back');
}

/** `ref.current.capturePhoto(name)` resolves to a local file. */
function Viewfinder({ref, rearCamera, isActive, isTorchOn, onError, style}) {
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  // Android rejects a torch mode while the session is not running.
  const [isRunning, setIsRunning] = useState(false);
  const canSetTorch = rearCamera.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  useImperativeHandle(ref, () => ({
    async capturePhoto(name) {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      return storeLocalFile(filePath, name);
    },
  }));

  return (
    <Camera
      device={rearCamera}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      // The orientation sensor is unreliable in a phone held flat above a page.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={style}
    />
  );
}

export const camera = {
  openSettings: () => Linking.openSettings(),
  usePermission: useCameraPermission,
  useRearCamera,
  Viewfinder,
};
