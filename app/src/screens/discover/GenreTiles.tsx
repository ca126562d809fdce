import type { Tag } from '@solapa/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, SectionTitle, Text, Touchable } from '../../components/ui';
import { useAppTheme } from '../../theme/appTheme';
import { pickDeepColor, RADII, SPACING, toTransparent } from '../../theme/tokens';

const COLLAPSED_TILE_COUNT = 6;

export function GenreTiles({
  genres,
  onSelect,
}: {
  genres: Tag[];
  onSelect: (genre: Tag) => void;
}) {
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  // The first genre of every group, then the second, so that the collapsed tiles are varied.
  const getIndexInGroup = (genre: Tag) =>
    genres.filter(({ group }) => group === genre.group).indexOf(genre);
  const orderedGenres = [...genres].sort(
    (left, right) => getIndexInGroup(left) - getIndexInGroup(right),
  );

  return (
    <Column gap="xs">
      <SectionTitle
        title="Géneros"
        action={{
          label: isExpanded ? 'Ver menos' : 'Ver todo',
          accessibilityLabel: isExpanded ? 'Ver menos géneros' : 'Ver todos los géneros',
          onPress: () => setIsExpanded(!isExpanded),
        }}
      />
      <Row wrap align="stretch">
        {orderedGenres
          .slice(0, isExpanded ? undefined : COLLAPSED_TILE_COUNT)
          .map((genre, index) => (
            <Touchable
              key={genre.id}
              label={genre.name}
              onPress={() => onSelect(genre)}
              style={[styles.tile, { backgroundColor: pickDeepColor(String(index)) }]}
            >
              <LinearGradient
                colors={[toTransparent(colors.mediaBackground), colors.mediaShade]}
                start={{ x: 1, y: 0 }}
                end={{ x: 0, y: 1 }}
                style={StyleSheet.absoluteFill}
              />
              <Text variant="subheading" color="onMedia" centered>
                {genre.name}
              </Text>
            </Touchable>
          ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: 72,
    overflow: 'hidden',
    padding: SPACING.xs,
    borderRadius: RADII.control,
  },
});
