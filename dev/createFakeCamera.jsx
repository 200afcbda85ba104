import {useCallback, useImperativeHandle, useState} from 'react';
import {Image} from 'react-native';

import {createFakeFile} from './createFakeFilePicker';

/** A camera that shows the image at `sceneUri`. */
export function createFakeCamera({
  sceneUri = 'file:///scene.jpg',
  capturePhoto = async name => createFakeFile(name),
} = {}) {
  let statusAfterRequest = 'authorized';

  function usePermission() {
    const [status, setStatus] = useState('not-determined');
    return {
      hasPermission: status === 'authorized',
      canRequestPermission: status === 'not-determined',
      requestPermission: useCallback(
        async () => setStatus(statusAfterRequest),
        [],
      ),
    };
  }

  function Viewfinder({ref, style}) {
    useImperativeHandle(ref, () => ({capturePhoto}));
    return <Image source={{uri: sceneUri}} style={style} />;
  }

  return {
    openSettings: async () => {},
    usePermission,
    useRearCamera: () => ({hasTorch: true}),
    Viewfinder,
    simulatePermission(isGranted) {
      statusAfterRequest = isGranted ? 'authorized' : 'denied';
    },
  };
}
