import {useState} from 'react';

import {useGetAccountQuery} from '../../api';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignOutSheet} from '../../components/SignOutSheet';
import {AccountSection} from './AccountSection';
import {ExportSheet} from './ExportSheet';
import {LinkSections} from './LinkSections';
import {ProfileHeader} from './ProfileHeader';
import {Section, SectionScrollView, SectionSkeleton} from './Section';

export function SettingsScreen({navigation}) {
  const accountQuery = useGetAccountQuery();
  const [openSheetName, setOpenSheetName] = useState(null);

  function closeSheet() {
    setOpenSheetName(null);
  }

  return (
    <Screen
      header={<ScreenHeader title="Settings" />}
      offlineMessage="You’re offline. Reconnect to make changes.">
      <QueryBoundary
        query={accountQuery}
        skeleton={<SectionSkeleton rowCount={6} />}>
        {account => (
          <SectionScrollView>
            <ProfileHeader account={account} />
            <AccountSection account={account} />
            <LinkSections />
            <Section title="Your data">
              <ListRow
                icon="tray-arrow-down"
                tone="neutral"
                title="Export my data"
                onPress={() => setOpenSheetName('export')}
              />
              <ListRow
                icon="trash-can-outline"
                tone="error"
                title="Delete account"
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </Section>
            <Button
              variant="secondary"
              icon="logout"
              label="Sign out"
              onPress={() => setOpenSheetName('signOut')}
            />
          </SectionScrollView>
        )}
      </QueryBoundary>
      <ExportSheet isOpen={openSheetName === 'export'} onClose={closeSheet} />
      <SignOutSheet isOpen={openSheetName === 'signOut'} onClose={closeSheet} />
    </Screen>
  );
}
