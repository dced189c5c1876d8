import {createContext, useContext, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {useServiceContext} from '../../context/ServiceProvider';
import {formatDate} from '../../domain/dateFormatting';
import {addDays, type IsoDate, type IsoMonth} from '../../domain/dates';
import {getFirstWeekday} from '../../domain/locale';
import {useLayout} from '../layout/useLayout';
import {Text} from '../Text';

/** Any Sunday, from which the weekday names are formatted. */
const SUNDAY = '2023-01-01';
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

type RenderDay = (date: IsoDate) => ReactNode;

// The calendar memoizes its days by their props, so the renderer reaches them through a context.
const RenderDayContext = createContext<RenderDay>(() => null);

function Day({date}: {date?: DateData}) {
  const renderDay = useContext(RenderDayContext);
  return date ? renderDay(date.dateString) : null;
}

function WeekdayHeader({firstDay}: {firstDay: number}) {
  const {isLargeText} = useLayout();
  const names = Array.from({length: 7}, (_, index) =>
    formatDate(addDays(SUNDAY, firstDay + index), isLargeText ? 'dd' : 'ddd'),
  );
  return (
    <View aria-hidden style={styles.header}>
      {names.map(name => (
        <Text
          key={name}
          size="caption"
          weight="medium"
          color="secondaryText"
          numberOfLines={1}
          style={styles.weekday}>
          {name}
        </Text>
      ))}
    </View>
  );
}

/** The weeks of one month, starting on the region's first weekday. `renderDay` draws each day. */
export function MonthGrid({
  month,
  renderDay,
}: {
  month: IsoMonth;
  renderDay: RenderDay;
}) {
  const {locale} = useServiceContext();
  return (
    <RenderDayContext value={renderDay}>
      <Calendar
        key={month}
        current={`${month}-01`}
        firstDay={getFirstWeekday(locale.regionCode)}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={Day}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </RenderDayContext>
  );
}

const styles = StyleSheet.create({
  calendar: {paddingLeft: 0, paddingRight: 0},
  header: {flexDirection: 'row', paddingVertical: 4},
  weekday: {flex: 1, textAlign: 'center'},
});
