import {
  useEffect,
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon, type IconName} from '../../../components/Icon';
import {useLayout} from '../../../components/layout/useLayout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useStableCallback} from '../../../components/useStableCallback';
import type {Entry} from '../../../domain/model';
import {ANIMATION_DURATION_MS} from '../../../theme/metrics';
import {createStyles} from '../../../theme/theme';
import type {EntryCommands} from '../actions/entryCommands';

const ACTION_WIDTH = 80;
const OPEN_OFFSET = -2 * ACTION_WIDTH;
const ACTIVATION_DISTANCE = 12;
/** The release velocity is projected over this time to decide whether the row opens. */
const PROJECTION_SECONDS = 0.1;
const TIMING = {duration: ANIMATION_DURATION_MS};

export interface SwipeProps {
  isSwiped: boolean;
  /** Receives the id of the entry whose actions are showing. */
  onSwipeChange(entryId: string | undefined): void;
}

interface SwipeRowProps extends SwipeProps {
  entry: Entry;
  commands: EntryCommands;
}

function SwipeActions({
  entry,
  commands,
  onSwipeChange,
}: Omit<SwipeRowProps, 'isSwiped'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isLargeText} = useLayout();

  function renderAction(
    name: 'duplicate' | 'delete',
    icon: IconName,
    runCommand: () => void,
  ) {
    const label = t(`common.${name}`);
    return (
      <Touchable
        aria-label={label}
        onPress={() => {
          onSwipeChange(undefined);
          runCommand();
        }}
        style={[styles.action, styles[name]]}>
        <Icon name={icon} size={isLargeText ? 32 : 20} color="onPrimary" />
        {!isLargeText && (
          <Text size="caption" weight="semibold" color="onPrimary">
            {label}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.actions}>
      {renderAction('duplicate', 'content-copy', () =>
        commands.openEditor({mode: 'duplicate', entry}),
      )}
      {renderAction('delete', 'trash-can-outline', () =>
        commands.deleteEntry(entry),
      )}
    </View>
  );
}

/** Slides `children` left to show Duplicate and Delete. The actions are mounted only for the swiped entry. */
export function SwipeRow({
  entry,
  commands,
  isSwiped,
  onSwipeChange,
  children,
}: PropsWithChildren<SwipeRowProps>) {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));
  const setIsSwiped = useStableCallback((isOpen: boolean) =>
    onSwipeChange(isOpen ? entry.id : undefined),
  );

  // FlashList recycles this component for another entry, which must start closed.
  useLayoutEffect(() => offset.set(0), [entry.id, offset]);

  useEffect(
    () => (isSwiped ? () => offset.set(withTiming(0, TIMING)) : undefined),
    [isSwiped, offset],
  );

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        // A closed row leaves rightward swipes to iOS's back gesture.
        .activeOffsetX(
          isSwiped
            ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]
            : -ACTIVATION_DISTANCE,
        )
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsSwiped, true))
        .onChange(event =>
          offset.set(clamp(offset.get() + event.changeX, OPEN_OFFSET, 0)),
        )
        .onEnd(event => {
          const isOpen =
            offset.get() + event.velocityX * PROJECTION_SECONDS <
            OPEN_OFFSET / 2;
          offset.set(withTiming(isOpen ? OPEN_OFFSET : 0, TIMING));
          scheduleOnRN(setIsSwiped, isOpen);
        }),
    [isSwiped, offset, setIsSwiped],
  );

  return (
    <View>
      {isSwiped && (
        <SwipeActions
          entry={entry}
          commands={commands}
          onSwipeChange={onSwipeChange}
        />
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={animatedStyle}>
          {children}
          {isSwiped && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => setIsSwiped(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
  },
  action: {width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center'},
  duplicate: {backgroundColor: colors.primary},
  delete: {backgroundColor: colors.destructive},
}));
