import {formatPenceShort} from './money';

/** @param {import('../api/generated/types').StorePickView} pick */
export function getPickRibbon(pick) {
  if (pick.priceDropPence) {
    return `${formatPenceShort(pick.priceDropPence)} off`;
  }
  return pick.isTopMatch ? 'Top match' : undefined;
}
