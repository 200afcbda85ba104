import {Banner} from './Banner';

export function ReadOnlyBanner() {
  return (
    <Banner
      icon="shield-check-outline"
      title="Tuppence cannot move money"
      message="Our access is read-only, and we never see your bank password."
    />
  );
}
