import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChoiceChip} from '../../../components/Chip';
import {IconTile} from '../../../components/IconTile';
import {WrapRow} from '../../../components/layout/WrapRow';
import {Text} from '../../../components/Text';
import {DIRECTIONS, type Direction} from '../../../domain/reports/categories';
import {CategoryBreakdown, type CategoryCardProps} from './CategoryBreakdown';
import {OverviewCard} from './OverviewCard';

const DIRECTION_ICONS = {
  in: 'arrow-bottom-left',
  out: 'arrow-top-right',
} as const;

export function CategoryCard(props: CategoryCardProps) {
  const {cashFlow} = props.overview;
  const {t} = useTranslation();
  const [chosenDirection, setChosenDirection] = useState<Direction>();
  const hasOnlyMoneyIn = cashFlow.outMinor === 0 && cashFlow.inMinor > 0;
  const direction = chosenDirection ?? (hasOnlyMoneyIn ? 'in' : 'out');

  return (
    <OverviewCard
      title={t(`reports.categories.title.${direction}`)}
      controls={
        <WrapRow
          role="radiogroup"
          collapsable={false}
          aria-label={t('reports.categories.direction')}
          style={styles.directions}>
          {DIRECTIONS.map(option => (
            <ChoiceChip
              key={option}
              icon={DIRECTION_ICONS[option]}
              label={t(`reports.direction.${option}`)}
              isSelected={option === direction}
              onPress={() => setChosenDirection(option)}
            />
          ))}
        </WrapRow>
      }>
      {cashFlow[`${direction}Minor`] > 0 ? (
        <CategoryBreakdown {...props} direction={direction} />
      ) : (
        <View style={styles.empty}>
          <IconTile icon="chart-donut" />
          <Text color="secondaryText" style={styles.emptyText}>
            {t(`reports.categories.empty.${direction}`)}
          </Text>
        </View>
      )}
    </OverviewCard>
  );
}

const styles = StyleSheet.create({
  directions: {columnGap: 4},
  empty: {alignItems: 'center', gap: 12, paddingVertical: 20},
  emptyText: {textAlign: 'center'},
});
