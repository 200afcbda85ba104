import {useState} from 'react';

import {useListAlertsPagesQuery} from '../../api';
import {PagedList} from '../../components/PagedList';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {AlertLinks} from './AlertLinks';
import {DismissDuplicateSheet} from './DismissDuplicateSheet';
import {NoAlerts} from './NoAlerts';
import {OpenAlertCard} from './OpenAlertCard';
import {useAlertDismissal} from './useAlertDismissal';

/** The Savings screen's Alerts tab. `listProps` tie it to that screen's collapsing header. */
export function AlertList({listProps}) {
  const query = useListAlertsPagesQuery({isDismissed: false});
  const {dismissAlert} = useAlertDismissal();
  // The alert outlasts `isOpen`, so that the sheet keeps its text while it closes.
  const [sheet, setSheet] = useState({isOpen: false, alert: null});

  function handleDismiss(alert) {
    if (alert.kind === 'duplicate') {
      setSheet({isOpen: true, alert});
    } else {
      dismissAlert(alert);
    }
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={({item}) => (
          <OpenAlertCard alert={item} onDismiss={handleDismiss} />
        )}
        ListHeaderComponent={AlertLinks}
        skeleton={<CardListSkeleton cardCount={2} bodyHeight={96} />}
        emptyState={<NoAlerts listProps={listProps} />}
        {...listProps}
      />
      <DismissDuplicateSheet
        isOpen={sheet.isOpen}
        merchant={sheet.alert?.merchant}
        onDismiss={options => dismissAlert(sheet.alert, options)}
        onClose={() => setSheet({...sheet, isOpen: false})}
      />
    </>
  );
}
