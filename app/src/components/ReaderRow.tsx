import type { ReaderSummary } from '@solapa/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../navigation/routes';
import { Avatar, Card, Column, Row, Text, Touchable } from './ui';

interface ReaderRowProps {
  reader: ReaderSummary;
  /** The username by default. */
  detail?: string;
  /** At the end of the row. */
  children?: ReactNode;
}

export function ReaderIdentity({ reader, detail = `@${reader.username}` }: ReaderRowProps) {
  return (
    <Row gap="md">
      <Avatar reader={reader} />
      <Column fill>
        <Text variant="strong" numberOfLines={1}>
          {reader.displayName}
        </Text>
        <Text variant="caption" color="quiet">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

/** A reader's avatar and name, which open their profile. */
export function ReaderRow({ reader, detail, children }: ReaderRowProps) {
  const navigation = useAppNavigation();
  return (
    <Row gap="xs">
      <Touchable
        role="link"
        label={`${reader.displayName}, ${detail ?? reader.username}`}
        onPress={() => navigation.navigate('Reader', { readerId: reader.id })}
        style={styles.link}
      >
        <ReaderIdentity reader={reader} detail={detail} />
      </Touchable>
      {children}
    </Row>
  );
}

export function ReaderCard(props: ReaderRowProps) {
  return (
    <Card compact>
      <ReaderRow {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });
