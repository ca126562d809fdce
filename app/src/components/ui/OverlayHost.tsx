import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { MOTION_DURATION_MS } from '../../theme/tokens';

interface Overlay {
  id: number;
  element: ReactNode;
  /** True during the exit animation. */
  isClosing: boolean;
  dismiss: () => void;
}

const useOverlayStack = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }));
const OverlayContext = createContext<Overlay | null>(null);
let lastOverlayId = 0;

function updateOverlays(update: (overlays: Overlay[]) => Overlay[]) {
  useOverlayStack.setState(({ overlays }) => ({ overlays: update(overlays) }));
}

/**
 * Shows a sheet or dialog above the screens. Resolves to the value given to `close`, or to
 * undefined if the reader dismisses it.
 */
export function openOverlay<Result = void>(
  render: (close: (result: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  Keyboard.dismiss();
  const id = ++lastOverlayId;
  return new Promise(resolve => {
    function close(result?: Result) {
      resolve(result);
      updateOverlays(overlays =>
        overlays.map(overlay => (overlay.id === id ? { ...overlay, isClosing: true } : overlay)),
      );
      setTimeout(
        () => updateOverlays(overlays => overlays.filter(overlay => overlay.id !== id)),
        MOTION_DURATION_MS,
      );
    }
    updateOverlays(overlays => [
      ...overlays,
      { id, element: render(close), isClosing: false, dismiss: () => close() },
    ]);
  });
}

export function useOverlay(): Overlay {
  const overlay = useContext(OverlayContext);
  if (!overlay) throw new Error('useOverlay was called outside openOverlay');
  return overlay;
}

export function OverlayHost({ children }: { children: ReactNode }) {
  const { overlays } = useOverlayStack();
  const topOverlay = overlays.filter(overlay => !overlay.isClosing).at(-1);

  useEffect(() => () => updateOverlays(() => []), []);
  useEffect(() => {
    if (!topOverlay || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topOverlay.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [topOverlay]);

  return (
    <View style={styles.host}>
      <View aria-hidden={topOverlay !== undefined} collapsable={false} style={styles.host}>
        {children}
      </View>
      {overlays.map(overlay => (
        <View
          key={overlay.id}
          aria-hidden={overlay !== topOverlay}
          style={[StyleSheet.absoluteFill, overlay.isClosing && styles.inert]}
        >
          <OverlayContext value={overlay}>{overlay.element}</OverlayContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
