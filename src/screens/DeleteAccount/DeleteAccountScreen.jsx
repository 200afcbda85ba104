import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {useDeleteAccountMutation, useGetDeletionPreviewQuery} from '../../api';
import {ActionBar} from '../../components/ActionBar';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useToast} from '../../components/Toast';
import {useIsOffline} from '../../hooks/useIsOffline';
import {signedOut} from '../../store/sessionSlice';
import {ExportSheet} from '../Settings/ExportSheet';
import {SectionScrollView, SectionSkeleton} from '../Settings/Section';
import {DeletionEffects} from './DeletionEffects';

function ConfirmDeletionSheet({isOpen, onClose}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [deleteAccount, {error, isLoading}] = useDeleteAccountMutation();

  async function handleConfirm() {
    const result = await deleteAccount();
    if (!result.error) {
      dispatch(signedOut());
      showToast({message: 'Your account has been deleted.'});
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Delete your account?"
      message="We won’t be able to bring it back, or anything in it."
      confirmLabel="Yes, delete it"
      cancelLabel="Keep my account"
      isDestructive
      isLoading={isLoading}
      isDisabled={isOffline}
      error={error}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

export function DeleteAccountScreen() {
  const query = useGetDeletionPreviewQuery();
  const isOffline = useIsOffline();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={<ScreenHeader title="Delete account" />}
      offlineMessage="You’re offline. Reconnect to delete your account.">
      <QueryBoundary query={query} skeleton={<SectionSkeleton rowCount={4} />}>
        {preview => (
          <>
            <SectionScrollView>
              <DeletionEffects preview={preview} />
              <Banner
                icon="tray-arrow-down"
                title="Want a copy first?"
                actionLabel="Export"
                onPress={() => setIsExportOpen(true)}
              />
            </SectionScrollView>
            <ActionBar>
              <Button
                variant="danger"
                label="Delete my account"
                isDisabled={isOffline}
                onPress={() => setIsConfirming(true)}
              />
            </ActionBar>
          </>
        )}
      </QueryBoundary>
      <ExportSheet
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}
      />
      <ConfirmDeletionSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
