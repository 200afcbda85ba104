import {Banner} from '../../components/Banner';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {formatPence} from '../../utils/money';

function listItems(basket) {
  return basket.groups.flatMap(group => group.items);
}

function describeChange(previousItem, item) {
  if (previousItem?.isAvailable && !item.isAvailable) {
    return `${item.title} is no longer available.`;
  }
  if (previousItem && previousItem.pricePence !== item.pricePence) {
    return `${item.title} was ${formatPence(previousItem.pricePence)} and is now ${formatPence(item.pricePence)}.`;
  }
  return null;
}

export function PriceChangeNotice({previousBasket, basket}) {
  const previousItemsById = new Map(
    listItems(previousBasket).map(item => [item.id, item]),
  );
  const changes = listItems(basket)
    .map(item => describeChange(previousItemsById.get(item.id), item))
    .filter(Boolean);
  const title = `Your total is now ${formatPence(basket.totalPence)}, not ${formatPence(previousBasket.totalPence)}`;
  useAnnouncement(title);
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={title}
      message={[
        ...changes,
        'We won’t charge you unless you approve again.',
      ].join(' ')}
    />
  );
}
