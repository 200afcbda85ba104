import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {billErrorMessages} from '../../api/errorMessages/bills';
import {useToast} from '../../components/Toast';
import {useDevice} from '../../device/DeviceContext';

/** Passes `onImport` the route's `sharedFile`, once, as a local file. */
export function useSharedFile(onImport) {
  const navigation = useNavigation();
  const url = useRoute().params?.sharedFile?.url;
  const {filePicker} = useDevice();
  const showToast = useToast();

  const importFile = useEffectEvent(() => {
    navigation.setParams({sharedFile: undefined});
    filePicker
      .importFile(url)
      .then(onImport, () =>
        showToast({message: billErrorMessages.file_inaccessible}),
      );
  });

  useEffect(() => {
    if (url) {
      importFile();
    }
  }, [url]);
}
