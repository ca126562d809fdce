import { useState } from 'react';
import { Button, Column, Text } from './ui';

const COLLAPSED_LINE_COUNT = 8;
const MIN_COLLAPSIBLE_LENGTH = 600;

export function CollapsibleText({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MIN_COLLAPSIBLE_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT * 2;
  if (isExpanded || !isLong) return <Text>{text}</Text>;
  return (
    <Column align="flex-start">
      <Text numberOfLines={COLLAPSED_LINE_COUNT}>{text}</Text>
      <Button label="Seguir leyendo" variant="ghost" compact onPress={() => setIsExpanded(true)} />
    </Column>
  );
}
