import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { getItemId, PagedList } from '../../components/PagedList';
import { TabScreen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { Button, IconButton, StateMessage } from '../../components/ui';
import { useAccount, useScope } from '../../context/runtime';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useAppNavigation, type TabParams } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';
import { ActivityCard } from './ActivityCard';

function ActivityList() {
  const { api } = useScope();
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={usePagedQuery(queryKeys.feed, api.content.listFeed)}
      getKey={getItemId}
      skeleton="card"
      renderItem={activity => <ActivityCard activity={activity} />}
      empty={
        <StateMessage
          icon="users"
          title="Seguí lectores o libros para ver actividad"
          message="Acá aparece solo lo que elegís, de lo más nuevo a lo más viejo."
        >
          <Button
            label="Descubrir libros"
            onPress={() => navigation.navigate('Tabs', { screen: 'Discover' })}
          />
          <Button
            label="Descubrir lectores"
            variant="outline"
            onPress={() => navigation.navigate('ReaderSearch')}
          />
        </StateMessage>
      }
    />
  );
}

export function HomeScreen({ navigation: tabNavigation }: BottomTabScreenProps<TabParams, 'Feed'>) {
  const account = useAccount();
  const { queryClient } = useScope();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      tabNavigation.addListener(
        'tabPress',
        () => void queryClient.invalidateQueries({ queryKey: queryKeys.feed }),
      ),
    [tabNavigation, queryClient],
  );

  return (
    <TabScreen
      title="Solapa"
      actions={
        <>
          <IconButton
            label="Buscar lectores"
            icon="user-search"
            variant="plain"
            onPress={() => navigation.navigate('ReaderSearch')}
          />
          {account && (
            <IconButton
              label="Mis debates"
              icon="messages-square"
              variant="plain"
              onPress={() => navigation.navigate('FollowedDebates')}
            />
          )}
        </>
      }
    >
      {account ? (
        <ActivityList />
      ) : (
        <SignInPrompt
          icon="users"
          title="Tu inicio, sin algoritmo"
          message="Con una cuenta podés seguir lectores y libros, y ver acá su actividad en orden."
        />
      )}
    </TabScreen>
  );
}
