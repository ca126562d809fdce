import { useLinkTo } from '@react-navigation/native';
import type { ReaderNotification } from '@solapa/contract';
import { getItemId, PagedList } from '../../components/PagedList';
import { TabScreen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { Button, Row, StateMessage } from '../../components/ui';
import { useAccount, useScope } from '../../context/runtime';
import { useAction } from '../../hooks/useAction';
import { useNotificationPages, useUnreadCount } from '../../hooks/useNotifications';
import { useAppNavigation } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';
import { NotificationCard } from './NotificationCard';

function NotificationList() {
  const { api } = useScope();
  const navigation = useAppNavigation();
  const linkTo = useLinkTo();
  const unreadCount = useUnreadCount();
  const markRead = useAction(api.notifications.markRead, [queryKeys.notifications]);
  const markAllRead = useAction(api.notifications.markAllRead, [queryKeys.notifications]);

  function openNotification({ id, read, refPath }: ReaderNotification) {
    if (!read) markRead.run(id);
    linkTo(refPath);
  }

  return (
    <PagedList
      query={useNotificationPages()}
      getKey={getItemId}
      skeleton="readerRow"
      renderItem={notification => (
        <NotificationCard
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
      header={
        <Row gap="none" justify="space-between" wrap>
          <Button
            label="Mis debates"
            icon="messages-square"
            variant="ghost"
            compact
            onPress={() => navigation.navigate('FollowedDebates')}
          />
          {unreadCount > 0 && (
            <Button
              label="Marcar todas como leídas"
              variant="quiet"
              compact
              onPress={markAllRead.run}
            />
          )}
        </Row>
      }
      empty={
        <StateMessage
          icon="bell"
          title="Estás al día"
          message="Te avisamos acá cuando te respondan o te sigan."
        />
      }
    />
  );
}

export function NotificationsScreen() {
  return (
    <TabScreen title="Notificaciones">
      {useAccount() ? (
        <NotificationList />
      ) : (
        <SignInPrompt
          icon="bell"
          title="No te pierdas una respuesta"
          message="Con una cuenta te avisamos cuando te respondan o te sigan."
        />
      )}
    </TabScreen>
  );
}
