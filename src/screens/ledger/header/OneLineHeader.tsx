import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {useLayout} from '../../../components/layout/useLayout';
import {Sheet} from '../../../components/overlay/Sheet';
import {useFormatters} from '../../../context/FormatProvider';
import type {LedgerView} from '../../../services/ledgerView';
import {MIN_TOUCH_SIZE, SCREEN_PADDING} from '../../../theme/metrics';
import {estimateTextWidth} from '../../../theme/typography';
import {
  CurrentBalance,
  OpeningAndClearedBalances,
  TodayBalance,
  type HeaderProps,
} from './BalanceFigures';
import {CompactToolbar} from './InlineToolbar';
import type {ToolbarCommand} from './toolbarCommands';

const FIGURE_GAP = 16;
const LINE_INSET = 4;
/** The paddings, and the Balances and Reconcile buttons. */
const PORTRAIT_RESERVED_WIDTH =
  2 * SCREEN_PADDING + LINE_INSET + 2 * MIN_TOUCH_SIZE;

/** In points at a font scale of 1. */
const MIN_TITLE_WIDTH = 96;
const MIN_LABEL_WIDTH = 56;
const ADD_CHIP_WIDTH = 112;
const ICON_BUTTONS_WIDTH = 5 * MIN_TOUCH_SIZE;

function useCanFitAllFigures({
  ledger,
  currentBalanceMinor,
  clearedBalanceMinor,
  todayBalanceMinor,
}: LedgerView): boolean {
  const {width, fontScale, isWide} = useLayout();
  const {formatMoney} = useFormatters();
  const currentWidth = Math.max(
    estimateTextWidth(
      formatMoney(currentBalanceMinor, ledger.currency),
      'title',
      1,
    ),
    MIN_TITLE_WIDTH,
  );
  const textWidth = [
    todayBalanceMinor,
    ledger.openingBalanceMinor,
    clearedBalanceMinor,
  ]
    .filter(amountMinor => amountMinor !== undefined)
    .map(amountMinor =>
      estimateTextWidth(formatMoney(amountMinor, ledger.currency), 'body', 1),
    )
    .reduce(
      (sum, amountWidth) =>
        sum + FIGURE_GAP + Math.max(amountWidth, MIN_LABEL_WIDTH),
      currentWidth + ADD_CHIP_WIDTH,
    );
  return (
    isWide &&
    textWidth * fontScale + ICON_BUTTONS_WIDTH + 2 * SCREEN_PADDING <= width
  );
}

/** The header of a low window. Figures that do not fit whole move to a sheet. */
export function OneLineHeader({view, onCommand}: HeaderProps) {
  const {t} = useTranslation();
  const {width} = useLayout();
  const canFitAllFigures = useCanFitAllFigures(view);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleCommand(command: ToolbarCommand) {
    setIsSheetOpen(false);
    onCommand(command);
  }

  const otherFigures = (
    <>
      <TodayBalance view={view} />
      <OpeningAndClearedBalances view={view} onCommand={handleCommand} />
    </>
  );

  return (
    <View style={styles.line}>
      {canFitAllFigures ? (
        <View style={styles.figures}>
          <CurrentBalance view={view} isCompact />
          {otherFigures}
        </View>
      ) : (
        <>
          <CurrentBalance
            view={view}
            isCompact
            maxAmountWidth={width - PORTRAIT_RESERVED_WIDTH}
          />
          <IconButton
            icon="chevron-down"
            color="accent"
            label={t('ledger.header.balances')}
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      )}
      <CompactToolbar onCommand={onCommand} />
      {isSheetOpen && (
        <Sheet
          title={t('ledger.header.balances')}
          onClose={() => setIsSheetOpen(false)}>
          {otherFigures}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: LINE_INSET,
  },
  figures: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: FIGURE_GAP,
  },
});
