const SECTORS = {
  broadband: {label: 'Broadband', icon: 'wifi'},
  mobile: {label: 'Mobile', icon: 'cellphone'},
  tv: {label: 'TV package', icon: 'television'},
  energy: {label: 'Energy', icon: 'lightning-bolt-outline'},
  water: {label: 'Water', icon: 'water-outline'},
  insurance: {label: 'Insurance', icon: 'umbrella-outline'},
  banking: {label: 'Bank or lender', icon: 'bank-outline'},
  streaming: {label: 'Streaming', icon: 'play-circle-outline'},
  gym: {label: 'Gym', icon: 'dumbbell'},
  subscription: {label: 'Subscription', icon: 'autorenew'},
  retail: {label: 'Shop', icon: 'storefront-outline'},
};

export const sectors = Object.keys(SECTORS);

export function getSectorLabel(sector) {
  return SECTORS[sector].label;
}

export function getSectorIcon(sector) {
  return SECTORS[sector].icon;
}
