import {AlternativeButton} from '../../components/AlternativeButton';
import {Banner} from '../../components/Banner';

function describeProblem({isAvailable, inStock}) {
  if (isAvailable) {
    return 'You couldn’t buy this here last time.';
  }
  return inStock
    ? 'We couldn’t check today’s price, so it isn’t in your total. Try again in a few minutes.'
    : 'Sold out here, so it isn’t in your total.';
}

/** Says why a line cannot be bought, or could not last time, and offers the next-best retailer. */
export function LineProblem({item}) {
  return (
    <>
      <Banner
        tone={item.inStock ? 'warning' : 'error'}
        icon="alert-circle-outline"
        message={describeProblem(item)}
      />
      {item.alternative && <AlternativeButton alternative={item.alternative} />}
    </>
  );
}
