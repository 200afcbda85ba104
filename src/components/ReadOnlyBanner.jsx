import {Banner} from './Banner';

export function ReadOnlyBanner() {
  return (
    <Banner
      icon="shield-check-outline"
      title="Tuppence cannot move money"
      message="We can only read your account details and transactions. We never see your bank password."
    />
  );
}
