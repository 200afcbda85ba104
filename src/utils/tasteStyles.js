import industrialImage from '../../assets/images/desk-lamp-industrial.webp';
import playfulImage from '../../assets/images/kettle-playful.webp';
import rusticImage from '../../assets/images/planter-rustic.webp';
import scandiImage from '../../assets/images/table-lamp-scandi.webp';
import classicImage from '../../assets/images/teapot-classic.webp';
import minimalImage from '../../assets/images/vase-minimal.webp';

export const TASTE_STYLES = {
  minimal: {
    label: 'Minimal',
    asSecondStyle: 'a minimal streak',
    description: 'Clean lines, quiet colours and nothing you don’t need.',
    image: minimalImage,
  },
  scandi: {
    label: 'Scandi',
    asSecondStyle: 'a Scandi streak',
    description: 'Pale wood, soft shapes and calm, natural colours.',
    image: scandiImage,
  },
  industrial: {
    label: 'Industrial',
    asSecondStyle: 'an industrial streak',
    description: 'Dark metal, raw finishes and things built to work hard.',
    image: industrialImage,
  },
  classic: {
    label: 'Classic',
    asSecondStyle: 'a classic streak',
    description: 'Deep colours, fine details and shapes that never date.',
    image: classicImage,
  },
  playful: {
    label: 'Playful',
    asSecondStyle: 'a playful streak',
    description: 'Bold colour, bright patterns and things that make you smile.',
    image: playfulImage,
  },
  rustic: {
    label: 'Rustic',
    asSecondStyle: 'a rustic streak',
    description: 'Earthy tones, rough textures and a handmade feel.',
    image: rusticImage,
  },
};

/** Formats ['scandi', 'rustic'] as "Scandi with a rustic streak". */
export function formatTasteName(styleNames) {
  const [first, second] = styleNames.map(name => TASTE_STYLES[name]);
  if (!first) {
    return 'A bit of everything';
  }
  return second ? `${first.label} with ${second.asSecondStyle}` : first.label;
}
