import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {useMemo, useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ANIMATION_DURATION_MS, MAX_WIDTH, RADIUS} from '../../theme/metrics';
import {createStyles} from '../../theme/theme';
import {IconButton} from '../IconButton';
import {useFocusedInputScroll} from '../layout/useFocusedInputScroll';
import {useKeyboardOwner} from '../layout/useKeyboardOwner';
import {useLayout} from '../layout/useLayout';
import {Text} from '../Text';
import {TouchBlocker} from './TouchBlocker';
import {useSheetTransition} from './useSheetTransition';

const ANIMATION_CONFIGS = {duration: ANIMATION_DURATION_MS};
const TOP_GAP = 8;

interface SheetPanelProps {
  title: string;
  headerAction?: ReactNode;
  footer?: ReactNode;
  isPadded: boolean;
  canDragToClose: boolean;
  onRequestClose(): void;
}

function useMeasuredHeight(initialHeight: number) {
  const [height, setHeight] = useState(initialHeight);
  const handleLayout = (event: LayoutChangeEvent) =>
    setHeight(Math.ceil(event.nativeEvent.layout.height));
  return [height, handleLayout] as const;
}

/**
 * The snap point is the measured height of the header, content and footer.
 * The library's dynamic sizing is not used, because its footer overlaps the
 * scroll view and would cover the focused field.
 */
export function SheetPanel({
  title,
  headerAction,
  footer,
  isPadded,
  canDragToClose,
  onRequestClose,
  children,
}: PropsWithChildren<SheetPanelProps>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width, height, isShort} = useLayout();
  const isKeyboardUp = useKeyboardOwner() !== undefined;
  const {scrollRef, contentRef, handleViewportLayout} =
    useFocusedInputScroll<BottomSheetScrollViewMethods>();
  const {isOpening, sheetProps} = useSheetTransition(() => {
    if (canDragToClose) {
      onRequestClose();
    }
  });
  const [headerHeight, handleHeaderLayout] = useMeasuredHeight(60);
  const [contentHeight, handleContentLayout] = useMeasuredHeight(160);
  const [footerHeight, handleFooterLayout] = useMeasuredHeight(0);
  const panelHeight = headerHeight + contentHeight + footerHeight;
  const snapPoints = useMemo(() => [panelHeight], [panelHeight]);
  const topInset = insets.top + TOP_GAP;
  const isScrollable = panelHeight > height - topInset;
  const sideMargin = Math.max(0, (width - MAX_WIDTH.sheet) / 2);

  return (
    <>
      <BottomSheet
        {...sheetProps}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enableOverDrag={false}
        // Otherwise the sheet has padding below the screen, which is laid out again on every frame of a slide.
        overDragResistanceFactor={0}
        enablePanDownToClose={canDragToClose}
        animationConfigs={ANIMATION_CONFIGS}
        topInset={topInset}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        android_keyboardInputMode="adjustPan"
        handleComponent={null}
        backgroundComponent={null}
        containerStyle={{
          marginLeft: insets.left + sideMargin,
          marginRight: insets.right + sideMargin,
        }}
        style={styles.sheet}>
        <View onLayout={handleHeaderLayout}>
          {!isShort && <View style={styles.handle} />}
          <View
            style={[styles.titleRow, isShort && isKeyboardUp && styles.hidden]}>
            <Text
              role="heading"
              size="title"
              weight="semibold"
              numberOfLines={2}
              style={styles.title}>
              {title}
            </Text>
            {headerAction}
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onRequestClose}
            />
          </View>
          {isScrollable && (
            <View style={[styles.divider, styles.headerDivider]} />
          )}
        </View>
        <BottomSheetScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={handleViewportLayout}>
          <View
            ref={contentRef}
            onLayout={handleContentLayout}
            style={isPadded && styles.paddedContent}>
            {children}
          </View>
        </BottomSheetScrollView>
        <View
          onLayout={handleFooterLayout}
          style={[
            footer !== undefined && styles.footer,
            {
              paddingBottom: isKeyboardUp
                ? 8
                : Math.max(insets.bottom, isShort ? 8 : 16),
            },
          ]}>
          {isScrollable && footer !== undefined && (
            <View style={[styles.divider, styles.footerDivider]} />
          )}
          {footer}
        </View>
      </BottomSheet>
      {/* Otherwise the second tap of a double tap would reach the backdrop or a moving control. */}
      {isOpening && <TouchBlocker />}
    </>
  );
}

const useStyles = createStyles(colors => ({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 8,
    borderRadius: 2,
    opacity: 0.55,
    backgroundColor: colors.outline,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
  },
  // In landscape, the keyboard leaves room only for one field and the footer.
  hidden: {display: 'none'},
  title: {flex: 1, marginVertical: 8},
  paddedContent: {
    gap: 12,
    paddingHorizontal: 16,
    paddingTop: 8,
    paddingBottom: 4,
  },
  // Positioned absolutely, so that a divider does not change the measured heights.
  divider: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
  headerDivider: {bottom: 0},
  footerDivider: {top: 0},
  footer: {gap: 8, paddingHorizontal: 16, paddingTop: 12},
}));
