import {colors, tones} from '../../src/theme';

export function getToneStyle(tone) {
  const {foreground, background} = tones[tone];
  return {color: colors[foreground], background: colors[background]};
}
