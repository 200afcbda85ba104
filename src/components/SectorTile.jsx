import {getSectorIcon} from '../utils/sectors';
import {IconTile} from './IconTile';

export function SectorTile({sector, ...props}) {
  return <IconTile icon={getSectorIcon(sector)} {...props} />;
}
