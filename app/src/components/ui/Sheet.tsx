import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/appTheme';
import { MOTION_DURATION_MS, RADII, SPACING } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useOverlay } from './OverlayHost';
import { Text } from './Text';

const ANIMATION = { duration: MOTION_DURATION_MS };

// The library's own backdrop, background and handle announce themselves in English.

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Volver a la pantalla"
      accessibilityHint="Cierra este panel"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/** Shown with `openOverlay`. Text inputs belong on screens, where the keyboard is handled. */
export function Sheet({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isClosing, dismiss } = useOverlay();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (isClosing) sheetRef.current?.close();
  }, [isClosing]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      topInset={insets.top + SPACING.lg}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={dismiss}
    >
      <BottomSheetScrollView>
        <Column
          role="dialog"
          aria-label={title}
          aria-modal
          gap="sm"
          onAccessibilityEscape={dismiss}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <Row>
            <Text variant="heading" role="heading" numberOfLines={2} fill>
              {title}
            </Text>
            <IconButton label="Cerrar" icon="x" variant="plain" onPress={dismiss} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.muted,
  },
  content: { paddingHorizontal: SPACING.lg },
}));
