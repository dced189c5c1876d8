/**
 * Sheets and dialogs are stacked inside the root view rather than in native
 * modals, because iOS cannot present the mail composer, share sheet or
 * document picker while a native modal is being dismissed.
 */
import {
  createContext,
  Fragment,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useRequiredContext} from '../../context/useRequiredContext';
import {ANIMATION_DURATION_MS} from '../../theme/metrics';
import {createStyles} from '../../theme/theme';
import {useBackButton} from '../useBackButton';

const FADE_IN = FadeIn.duration(ANIMATION_DURATION_MS);
const FADE_OUT = FadeOut.duration(ANIMATION_DURATION_MS / 2);

/** Content by overlay id, bottom first. */
type Layers = ReadonlyMap<string, ReactNode>;

const SetLayersContext = createContext<
  Dispatch<SetStateAction<Layers>> | undefined
>(undefined);
const HasOverlayContext = createContext(false);

/** Draws the open overlays above `children`, and hides all but the top one from screen readers. */
export function OverlayProvider({children}: PropsWithChildren) {
  const styles = useStyles();
  const [layers, setLayers] = useState<Layers>(new Map());
  const hasOverlay = layers.size > 0;

  return (
    <SetLayersContext value={setLayers}>
      <HasOverlayContext value={hasOverlay}>
        <View
          aria-hidden={hasOverlay}
          collapsable={false}
          style={styles.content}>
          {children}
        </View>
        {Array.from(layers, ([id, content], index) => (
          <Fragment key={id}>
            {/* Only the backdrop fades out, so that the result of a save is visible at once. */}
            <Animated.View
              entering={FADE_IN}
              exiting={FADE_OUT}
              style={styles.backdrop}
            />
            <View
              aria-hidden={index < layers.size - 1}
              collapsable={false}
              style={StyleSheet.absoluteFill}>
              {content}
            </View>
          </Fragment>
        ))}
      </HasOverlayContext>
    </SetLayersContext>
  );
}

export function useHasOverlay(): boolean {
  return useContext(HasOverlayContext);
}

interface OverlayProps {
  label: string;
  /** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onRequestClose(): void;
}

/**
 * Open while mounted. `children` render under `OverlayProvider`, one commit
 * after their parent: they have no navigation context, and a text input must
 * keep its state inside them, as the form fields do.
 */
export function Overlay({
  label,
  onRequestClose,
  children,
}: PropsWithChildren<OverlayProps>) {
  const id = useId();
  const styles = useStyles();
  const setLayers = useRequiredContext(SetLayersContext, 'OverlayProvider');

  useBackButton(onRequestClose);

  useLayoutEffect(() => {
    const content = (
      <View
        role="dialog"
        collapsable={false}
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        style={styles.content}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onRequestClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    );
    setLayers(layers => new Map(layers).set(id, content));
  }, [children, id, label, onRequestClose, setLayers, styles]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () =>
      setLayers(
        layers => new Map([...layers].filter(([layerId]) => layerId !== id)),
      );
  }, [id, setLayers]);

  return null;
}

const useStyles = createStyles(colors => ({
  content: {flex: 1},
  // On Android, the background color also keeps gestures from the views below.
  backdrop: {
    position: 'absolute',
    inset: 0,

    backgroundColor: colors.backdrop,
  },
}));
