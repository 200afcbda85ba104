import {useNavigation} from '@react-navigation/native';

import {useGetRegionQuery} from '../api';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {CardListSkeleton} from './skeleton/CardListSkeleton';
import {SkeletonGroup} from './skeleton/SkeletonGroup';

function describeRefusal(postcode) {
  return postcode
    ? `Bills, cancellations and refunds rely on UK consumer rights, and ${postcode} is outside the UK. You can still shop with us.`
    : 'Bills, cancellations and refunds need a UK address.';
}

/** Replaces a form for a user outside the UK. If the check fails it shows the form, since the server checks again. */
export function RegionGate({children}) {
  const navigation = useNavigation();
  const {data: region, error} = useGetRegionQuery();

  if (!region && !error) {
    return (
      <SkeletonGroup>
        <CardListSkeleton />
      </SkeletonGroup>
    );
  }
  if (!region || region.isAvailable) {
    return children;
  }
  return (
    <EmptyState
      icon="map-marker-off-outline"
      sideIcons={['home-outline', 'scale-balance']}
      title="Not available for your region"
      message={describeRefusal(region.postcode)}>
      <Button
        label="Check your address"
        onPress={() => navigation.navigate('Addresses')}
      />
    </EmptyState>
  );
}
