import type { Content } from '@solapa/contract';
import { CollapsibleText } from '../CollapsibleText';
import { Badge, Column, Text } from '../ui';
import { Spoiler } from './Spoiler';
import { VideoBody } from './VideoBody';

export function getContentText(content: Content): string | null {
  if (content.kind === 'debate') return content.detail;
  return content.kind === 'video' ? content.caption : content.body;
}

export interface ContentBodyProps {
  content: Content;
  /** Conceals the body behind this warning, even if it is not flagged as a spoiler. */
  warning?: string;
}

export function ContentBody({ content, warning }: ContentBodyProps) {
  const text = getContentText(content);
  // Only its author sees an unfinished video, and must see its state without a tap.
  const isUnfinishedVideo = content.kind === 'video' && content.state !== 'ready';
  const isConcealed = (content.spoiler || warning !== undefined) && !isUnfinishedVideo;

  return (
    <Column gap="sm">
      {content.hidden && <Badge label="Oculto por moderación" icon="eye-off" color="error" />}
      <Spoiler isSpoiler={isConcealed} warning={content.spoiler ? undefined : warning}>
        {content.kind === 'debate' && <Text variant="heading">{content.question}</Text>}
        {content.kind === 'video' && <VideoBody video={content} />}
        {text !== null && <CollapsibleText text={text} />}
      </Spoiler>
      {content.kind === 'debate' && content.upToChapter !== null && (
        <Badge label={`Hasta el capítulo ${content.upToChapter}`} />
      )}
    </Column>
  );
}
