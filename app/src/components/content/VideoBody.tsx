import { useFocusEffect } from '@react-navigation/native';
import type { VideoReview } from '@solapa/contract';
import { Image } from 'expo-image';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime, useScope } from '../../context/runtime';
import { useAppNavigation } from '../../navigation/routes';
import { formatDuration } from '../../utils/dates';
import { Icon, Notice, Row, Text, Touchable } from '../ui';
import { useVideoStyles, VideoPlayer } from './VideoPlayer';

function ReadyVideo({ video }: { video: VideoReview }) {
  const styles = useVideoStyles();
  const { apiUrl } = useRuntime().services;
  const { token } = useScope();
  const [isPlaying, setIsPlaying] = useState(false);
  // Leaving the screen returns to the poster, so that no sound plays behind another screen.
  useFocusEffect(useCallback(() => () => setIsPlaying(false), []));

  const toSource = (path: string | null) => ({
    uri: `${apiUrl}${path}`,
    headers: token ? { Authorization: `Bearer ${token}` } : undefined,
  });
  if (isPlaying) return <VideoPlayer source={toSource(video.videoUrl)} startsPlaying />;

  const duration = formatDuration(video.durationSec);
  return (
    <Touchable
      label={`Reproducir el video, ${duration}`}
      onPress={() => setIsPlaying(true)}
      style={styles.frame}
    >
      <Image
        accessibilityLabel=""
        source={toSource(video.posterUrl)}
        style={StyleSheet.absoluteFill}
      />
      <Row padding="md" style={styles.playButton}>
        <Icon name="play" color="onMedia" filled />
        <Text variant="label" color="onMedia">
          {duration}
        </Text>
      </Row>
    </Touchable>
  );
}

export function VideoBody({ video }: { video: VideoReview }) {
  const navigation = useAppNavigation();
  switch (video.state) {
    case 'ready':
      return <ReadyVideo video={video} />;
    case 'uploading':
      return <Notice icon="cloud-upload" message="Subiendo tu video…" />;
    case 'processing':
      return (
        <Notice
          icon="hourglass"
          message="Procesando tu video… Los demás lo van a ver cuando esté listo."
        />
      );
    case 'failed':
      return (
        <Notice
          isError
          message={video.failureMessage ?? 'No pudimos publicar tu video.'}
          action={{
            label: 'Reintentar',
            onPress: () =>
              navigation.navigate('VideoComposer', { bookId: video.bookId, failedVideo: video }),
          }}
        />
      );
  }
}
