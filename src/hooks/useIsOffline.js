import {useSelector} from 'react-redux';

import {selectIsOffline} from '../store/connectivitySlice';

/** True with no signal, and also when the server is unreachable. */
export function useIsOffline() {
  return useSelector(selectIsOffline);
}
