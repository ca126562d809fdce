import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoSource } from 'expo-video';
import { useEffect } from 'react';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII } from '../../theme/tokens';
import { Notice } from '../ui';

interface VideoPlayerProps {
  source: VideoSource;
  /** For a player that is mounted by a tap on "play". */
  startsPlaying?: boolean;
}

export function VideoPlayer({ source, startsPlaying }: VideoPlayerProps) {
  const styles = useVideoStyles();
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => {
    if (startsPlaying) player.play();
  }, [player, startsPlaying]);

  if (status === 'error') return <Notice isError message="No pudimos reproducir el video." />;
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.frame} />;
}

export const useVideoStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.mediaBackground,
  },
  playButton: { borderRadius: RADII.pill, backgroundColor: colors.mediaBackground },
}));
