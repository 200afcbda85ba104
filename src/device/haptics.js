import {trigger} from 'react-native-haptic-feedback';

export const haptics = {
  playLightImpact: () => trigger('impactLight'),
};
