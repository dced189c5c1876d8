import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {useLayout} from '../../components/layout/useLayout';
import {Tab} from '../../components/Tab';
import {useWrite} from '../../components/useWrite';
import {MAX_LEDGER_COUNT} from '../../domain/model';
import type {FileOutline} from '../../services/files';
import {addLedger} from '../../services/ledgers';
import {activateLedger} from '../../store/fileViewSlice';
import {useAppDispatch} from '../../store/store';

/** How much of the preceding tab stays visible. */
const SCROLL_MARGIN = 56;
/** Of the window's width, so that part of the next tab is always visible. */
const MAX_TAB_WIDTH_RATIO = 0.7;

export function LedgerTabs({
  file,
  activeLedgerId,
}: {
  file: FileOutline;
  activeLedgerId: string;
}) {
  const {t} = useTranslation();
  const {width} = useLayout();
  const dispatch = useAppDispatch();
  const runWrite = useWrite();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsByLedgerId, setOffsetsByLedgerId] = useState<
    Record<string, number>
  >({});
  const activeOffset = offsetsByLedgerId[activeLedgerId];

  useEffect(() => {
    if (activeOffset !== undefined) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, activeOffset - SCROLL_MARGIN),
      });
    }
  }, [activeOffset]);

  const selectLedger = (ledgerId: string) =>
    dispatch(activateLedger({fileId: file.id, ledgerId}));
  const handleAdd = () =>
    runWrite(async context =>
      selectLedger((await addLedger(context, file.id)).id),
    );

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}>
        <View role="tablist" collapsable={false} style={styles.tabs}>
          {file.ledgers.map(({id, name}) => (
            <Tab
              key={id}
              label={name}
              isSelected={id === activeLedgerId}
              style={{maxWidth: width * MAX_TAB_WIDTH_RATIO}}
              onPress={() => selectLedger(id)}
              onPosition={offset =>
                setOffsetsByLedgerId(offsets => ({...offsets, [id]: offset}))
              }
            />
          ))}
        </View>
      </ScrollView>
      {file.ledgers.length < MAX_LEDGER_COUNT && (
        <IconButton
          icon="plus"
          color="inactiveTab"
          label={t('ledger.addLedger')}
          onPress={handleAdd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4},
  scrollView: {flexGrow: 0},
  tabs: {flexDirection: 'row'},
});
