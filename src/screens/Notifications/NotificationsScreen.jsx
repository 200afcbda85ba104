import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';

import {
  flattenPages,
  useListNotificationsPagesQuery,
  useMarkNotificationsReadMutation,
} from '../../api';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {NotificationCard} from './NotificationCard';

function renderNotification({item}) {
  return <NotificationCard notification={item} />;
}

/** Marks on leaving, so that new notifications stay highlighted while the user reads. */
function useMarkReadOnBlur(notifications) {
  const [markRead] = useMarkNotificationsReadMutation();
  const newestId = notifications.find(item => !item.isRead)?.id;
  // As a dependency, a new id would run the cleanup while the screen is still focused.
  const newestIdRef = useRef(newestId);
  useEffect(() => {
    newestIdRef.current = newestId;
  }, [newestId]);
  useFocusEffect(
    useCallback(
      () => () => {
        if (newestIdRef.current) {
          markRead({readMarkerInput: {newestId: newestIdRef.current}});
        }
      },
      [markRead],
    ),
  );
}

export function NotificationsScreen({navigation}) {
  const query = useListNotificationsPagesQuery({});
  useMarkReadOnBlur(flattenPages(query.currentData));

  function openPreferences() {
    navigation.navigate('NotificationSettings');
  }

  const action = (
    <IconButton
      icon="tune-variant"
      label="Notification choices"
      onPress={openPreferences}
    />
  );
  return (
    <Screen header={<ScreenHeader title="Notifications" action={action} />}>
      <PagedList
        query={query}
        renderItem={renderNotification}
        skeleton={<CardListSkeleton cardCount={5} />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            sideIcons={['tag-outline', 'trending-down']}
            title="Nothing new yet"
            message="When there’s an offer, a result or a price drop, you’ll find it here.">
            <Button
              label="Choose what you hear about"
              onPress={openPreferences}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
