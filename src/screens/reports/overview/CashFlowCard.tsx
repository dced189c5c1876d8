import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {Icon} from '../../../components/Icon';
import {useLayout} from '../../../components/layout/useLayout';
import {WrapRow} from '../../../components/layout/WrapRow';
import {MoneyText} from '../../../components/MoneyText';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {negateAmount} from '../../../domain/money';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {createStyles} from '../../../theme/theme';
import {useAmountSize} from '../../../components/useAmountSize';
import type {OverviewCardProps} from './OverviewCard';

const CHEVRON_SIZE = 20;
const FIGURE_COUNT = 3;

export function CashFlowCard({
  overview: {cashFlow},
  currency,
  width,
  onSelectTransfers,
}: OverviewCardProps & {onSelectTransfers(): void}) {
  const {inMinor, outMinor, transferCount, transferNetMinor} = cashFlow;
  const {t} = useTranslation();
  const styles = useStyles();
  const {isWide, isShort} = useLayout();
  const findAmountSize = useAmountSize(currency, width - CHEVRON_SIZE);
  const findColumnSize = useAmountSize(currency, width / FIGURE_COUNT - 4);
  const columnSize = findColumnSize(
    [inMinor, outMinor],
    isWide && !isShort ? 'display' : 'body',
  );
  // Figures that are too long for one row wrap instead of shrinking further.
  const figureSize =
    columnSize === 'caption'
      ? findAmountSize([inMinor, outMinor], 'body')
      : columnSize;
  const figures = [
    {label: t('reports.money.in'), amountMinor: inMinor},
    {label: t('reports.money.out'), amountMinor: negateAmount(outMinor)},
    {label: t('reports.net'), amountMinor: inMinor - outMinor},
  ];

  return (
    <Card isPadded={false}>
      <WrapRow style={styles.figures}>
        {figures.map(figure => (
          <View key={figure.label} style={styles.figure}>
            <Figure
              {...figure}
              kind="change"
              currency={currency}
              size={figureSize}
            />
          </View>
        ))}
      </WrapRow>
      {transferCount > 0 && (
        <Touchable onPress={onSelectTransfers} style={styles.transfers}>
          <WrapRow style={styles.transferTexts}>
            <Text size="small" color="secondaryText">
              {t('reports.transfersApart')}
            </Text>
            <MoneyText
              kind="change"
              amountMinor={transferNetMinor}
              currency={currency}
              color="text"
              size={findAmountSize([transferNetMinor], 'small')}
            />
          </WrapRow>
          <Icon name="chevron-right" size={CHEVRON_SIZE} />
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  figures: {rowGap: 8, paddingHorizontal: 16, paddingVertical: 12},
  figure: {flexGrow: 1},
  transfers: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    paddingLeft: 16,
    paddingRight: 8,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  transferTexts: {flex: 1, justifyContent: 'space-between'},
}));
