import {useToast} from '../components/Toast';
import {useDevice} from '../device/DeviceContext';

/** Returns a function that opens a URL in the phone's browser. */
export function useOpenUrl() {
  const {links} = useDevice();
  const showToast = useToast();
  return url =>
    links
      .openUrl(url)
      .catch(() => showToast({message: 'We couldn’t open your browser.'}));
}
