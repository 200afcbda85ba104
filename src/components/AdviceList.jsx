import {useOpenUrl} from '../hooks/useOpenUrl';
import {Banner} from './Banner';

const BANNER_PROPS_BY_KIND = {
  region_unavailable: {tone: 'error', icon: 'map-marker-off-outline'},
  regulated_claim: {tone: 'warning', icon: 'scale-balance'},
  no_switching: {tone: 'blue', icon: 'water-outline'},
  switch_instead: {tone: 'blue', icon: 'swap-horizontal'},
  exit_fee: {tone: 'warning', icon: 'calendar-alert-outline'},
  no_exit_fee: {tone: 'primary', icon: 'calendar-check-outline'},
};

/** The server's advice on a provider or a contract, as sibling banners. */
export function AdviceList({advice}) {
  const openUrl = useOpenUrl();
  return advice.map(({kind, title, message, url}) => (
    <Banner
      key={kind}
      title={title}
      message={message}
      onPress={url ? () => openUrl(url) : undefined}
      {...BANNER_PROPS_BY_KIND[kind]}
    />
  ));
}
