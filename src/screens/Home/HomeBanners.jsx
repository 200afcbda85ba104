import {FeeProblemBanner} from '../../components/FeeProblemBanner';
import {UnpaidCheckoutsBanner} from '../../components/UnpaidCheckoutsBanner';
import {TaskDecisionBanner} from './TaskDecisionBanner';

/** What needs the user, most urgent first. Each banner renders nothing unless it applies. */
export function HomeBanners() {
  return (
    <>
      <FeeProblemBanner />
      <TaskDecisionBanner />
      <UnpaidCheckoutsBanner />
    </>
  );
}
