import type { DebateDetail } from '@solapa/contract';
import { Icon, IconButton, Row, Text } from '../../components/ui';
import { useFollowToggle } from '../../hooks/useFollowToggle';
import type { ThreadState } from './useThread';

const STATUS_TEXTS = { connecting: 'Conectando…', live: 'En vivo', reconnecting: 'Reconectando…' };

export function LiveStatus({ status, readerCount }: ThreadState['live']) {
  const isLive = status === 'live';
  return (
    <Row gap="xs">
      <Icon name="circle" size={8} color={isLive ? 'success' : 'accent'} filled />
      <Text variant="caption" color="quiet" numberOfLines={1}>
        {STATUS_TEXTS[status]}
        {isLive && readerCount > 1 && ` · ${readerCount} personas acá`}
      </Text>
    </Row>
  );
}

export function FollowDebateButton({ debate }: { debate: DebateDetail }) {
  const { isFollowing, toggleFollow } = useFollowToggle('debate', debate.id, debate.following);
  return isFollowing ? (
    <IconButton
      label="Silenciar el debate"
      icon="bell-ring"
      variant="tinted"
      onPress={toggleFollow}
    />
  ) : (
    <IconButton label="Seguir el debate" icon="bell-plus" onPress={toggleFollow} />
  );
}
