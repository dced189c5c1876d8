import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useToday} from '../../context/TodayProvider';
import {formatDate, formatMonth} from '../../domain/dateFormatting';
import {
  addMonths,
  getMonth,
  type DateRange,
  type IsoDate,
} from '../../domain/dates';
import {MIN_TOUCH_SIZE, RADIUS} from '../../theme/metrics';
import {createStyles} from '../../theme/theme';
import {Icon} from '../Icon';
import {useLayout} from '../layout/useLayout';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {MonthGrid} from './MonthGrid';
import {MonthPicker} from './MonthPicker';
import {Stepper} from './Stepper';

interface DayPickerProps {
  /** One day is a range whose ends are equal. */
  selection: DateRange | undefined;
  onPressDay(date: IsoDate): void;
}

function DayButton({
  date,
  selection,
  onPressDay,
}: DayPickerProps & {date: IsoDate}) {
  const styles = useStyles();
  const {isLargeText} = useLayout();
  const isToday = date === useToday();
  const isStart = date === selection?.startDate;
  const isEnd = date === selection?.endDate;
  const isSelected =
    selection !== undefined &&
    date >= selection.startDate &&
    date <= selection.endDate;

  return (
    <Touchable
      aria-label={formatDate(date, 'dddd, MMMM D, YYYY')}
      accessibilityState={{selected: isSelected}}
      onPress={() => onPressDay(date)}
      style={styles.day}>
      {isSelected && (
        <View
          style={[
            styles.rangeBand,
            isStart && styles.rangeStart,
            isEnd && styles.rangeEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.dayCircle,
          isToday && styles.today,
          (isStart || isEnd) && styles.selectedDay,
        ]}>
        <Text
          isTabular
          size={isLargeText ? 'caption' : 'body'}
          weight={isSelected ? 'semibold' : 'regular'}
          color={isStart || isEnd ? 'onPrimary' : 'text'}>
          {Number(date.slice(8))}
        </Text>
      </View>
    </Touchable>
  );
}

/** A month of day buttons. Its title opens a month picker, for distant dates. */
export function DayPicker({selection, onPressDay}: DayPickerProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(selection?.startDate ?? today));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  if (isChoosingMonth) {
    return (
      <View style={styles.picker}>
        <MonthPicker
          value={month}
          onChange={chosenMonth => {
            setMonth(chosenMonth);
            setIsChoosingMonth(false);
          }}
        />
      </View>
    );
  }
  return (
    <View style={styles.picker}>
      <Stepper
        previousLabel={t('common.calendar.previousMonth')}
        nextLabel={t('common.calendar.nextMonth')}
        onStep={offset => setMonth(addMonths(month, offset))}>
        <Touchable
          aria-label={t('common.calendar.chooseMonth', {
            month: formatMonth(month),
          })}
          onPress={() => setIsChoosingMonth(true)}
          style={styles.title}>
          <Text
            weight="semibold"
            color="accent"
            numberOfLines={1}
            style={styles.titleText}>
            {formatMonth(month)}
          </Text>
          <Icon name="menu-down" color="accent" />
        </Touchable>
      </Stepper>
      <MonthGrid
        month={month}
        renderDay={date => (
          <DayButton
            date={date}
            selection={selection}
            onPressDay={onPressDay}
          />
        )}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // The title, weekday names and six weeks, so that the arrows stay in position from month to month.
  picker: {minHeight: 7 * MIN_TOUCH_SIZE + 24},
  title: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
  },
  titleText: {flexShrink: 1},
  day: {
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dayCircle: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: {borderWidth: 1, borderColor: colors.accent},
  selectedDay: {borderWidth: 0, backgroundColor: colors.primary},
  rangeBand: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    backgroundColor: colors.primaryContainer,
  },
  rangeStart: {left: '50%'},
  rangeEnd: {right: '50%'},
}));
