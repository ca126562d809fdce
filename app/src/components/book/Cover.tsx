import type { BookSummary } from '@solapa/contract';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/runtime';
import { createThemedStyles } from '../../theme/appTheme';
import { pickDeepColor, RADII } from '../../theme/tokens';
import { Text } from '../ui';

const MIN_WIDTH_FOR_AUTHOR = 90;
/** The average advance of the serif's letters, as a fraction of the font size. */
const SERIF_CHARACTER_WIDTH = 0.6;

function toTextSize(fontSize: number) {
  return { fontSize, lineHeight: fontSize * 1.2 };
}

/** The designed cover is always drawn, so it also shows while the image loads or if it fails. */
export function Cover({ book, width }: { book: BookSummary; width: number }) {
  const styles = useStyles();
  const { apiUrl } = useRuntime().services;
  const longestWordLength = Math.min(
    16,
    Math.max(...book.title.split(' ').map(word => word.length)),
  );
  const titleSize = Math.min(
    width * 0.14,
    (width * 0.72) / (longestWordLength * SERIF_CHARACTER_WIDTH),
  );

  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        { width, height: width * 1.5, backgroundColor: pickDeepColor(book.id) },
      ]}
    >
      <View style={[styles.spine, { width: width * 0.05 }]} />
      <View
        style={[styles.frame, { margin: width * 0.06, padding: width * 0.03, gap: width * 0.05 }]}
      >
        <Text
          variant="heading"
          color="onMedia"
          centered
          numberOfLines={5}
          allowFontScaling={false}
          style={toTextSize(titleSize)}
        >
          {book.title}
        </Text>
        {width >= MIN_WIDTH_FOR_AUTHOR && (
          <>
            <View style={styles.rule} />
            <Text
              color="onMedia"
              centered
              numberOfLines={2}
              allowFontScaling={false}
              style={toTextSize(width * 0.075)}
            >
              {book.authors[0]}
            </Text>
          </>
        )}
      </View>
      {book.coverUrl !== null && (
        <Image
          accessibilityLabel=""
          source={apiUrl + book.coverUrl}
          recyclingKey={book.coverUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.sm },
  spine: { backgroundColor: colors.mediaShade },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.mediaLine,
  },
  rule: { width: '25%', height: 1, backgroundColor: colors.mediaLine },
}));
