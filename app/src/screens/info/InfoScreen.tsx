import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/Screen';
import { Button, Card, Text } from '../../components/ui';
import { useScope } from '../../context/runtime';
import type { ScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';
import { showErrorToast } from '../../utils/toast';
import { INFO_PAGES } from './infoPages';

function ContactButton() {
  const { api } = useScope();
  const query = useQuery({ queryKey: queryKeys.serviceInfo, queryFn: api.accounts.getServiceInfo });
  return (
    <QueryView query={query} skeleton="readerRow" isInset>
      {({ contactEmail }) => (
        <Button
          label={contactEmail}
          icon="mail"
          onPress={() => openURL(`mailto:${contactEmail}`).catch(showErrorToast)}
        />
      )}
    </QueryView>
  );
}

export function InfoScreen({ route }: ScreenProps<'Info'>) {
  const { title, sections } = INFO_PAGES[route.params.page];
  return (
    <ScrollScreen title={title}>
      {Object.entries(sections).map(([heading, text]) => (
        <Card key={heading}>
          <Text variant="subheading" role="heading">
            {heading}
          </Text>
          <Text>{text}</Text>
        </Card>
      ))}
      {route.params.page === 'contact' && <ContactButton />}
    </ScrollScreen>
  );
}
