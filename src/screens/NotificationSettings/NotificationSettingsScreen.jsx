import {
  useGetAccountQuery,
  useGetNotificationPreferencesQuery,
} from '../../api';
import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {ListRow} from '../../components/ListRow';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Section, SectionScrollView, SectionSkeleton} from '../Settings/Section';
import {PermissionBanner} from './PermissionBanner';
import {PreferenceRows} from './PreferenceRows';

export function NotificationSettingsScreen({navigation}) {
  const query = useGetNotificationPreferencesQuery();
  const {data: account} = useGetAccountQuery();
  return (
    <Screen
      header={<ScreenHeader title="Notification choices" />}
      offlineMessage="You’re offline. Reconnect to make changes.">
      <QueryBoundary query={query} skeleton={<SectionSkeleton rowCount={8} />}>
        {preferences => (
          <SectionScrollView>
            <PermissionBanner />
            {account?.email === null && (
              <Banner
                tone="warning"
                icon="email-alert-outline"
                title="Confirm your email"
                message="It’s how we reach you when the app is closed."
                onPress={() => navigation.popTo('Settings')}
              />
            )}
            <Section title="On your phone">
              <PreferenceRows channel="phone" preferences={preferences} />
            </Section>
            <Section title="By email">
              <ListRow
                icon="email-check-outline"
                title="The essentials"
                subtitle="Decisions, results and account problems"
                trailing={<Badge tone="neutral" label="Always" />}
              />
              <PreferenceRows channel="email" preferences={preferences} />
            </Section>
          </SectionScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}
