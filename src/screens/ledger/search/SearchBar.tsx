import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FramedInput} from '../../../components/form/FramedInput';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {useLayout} from '../../../components/layout/useLayout';
import {isFilterActive} from '../../../domain/entryFilter';
import {createStyles} from '../../../theme/theme';
import {FilterChips, type FilterProps} from './FilterChips';
import {FilterSheet} from './FilterSheet';

const TYPING_DEBOUNCE_MS = 150;

export function SearchBar({view, filter, onChange}: FilterProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isWide} = useLayout();
  const [text, setText] = useState(filter.text ?? '');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const applyText = useEffectEvent(() => {
    if (text !== (filter.text ?? '')) {
      onChange({...filter, text});
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => applyText(), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View style={isWide && styles.wideBar}>
      <FramedInput
        aria-label={t('ledger.search.label')}
        placeholder={t('ledger.search.placeholder')}
        autoFocus={!isFilterActive(filter)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={setText}
        leading={<Icon name="magnify" size={20} />}
        trailing={
          <View style={styles.buttons}>
            <IconButton
              icon="filter-variant"
              color="accent"
              label={t('ledger.search.filters')}
              onPress={() => setIsSheetOpen(true)}
            />
            <IconButton
              icon="close"
              label={t('ledger.search.close')}
              onPress={() => onChange(undefined)}
            />
          </View>
        }
        frameStyle={[styles.frame, isWide && styles.wideItem]}
      />
      {isFilterActive(filter) && (
        <View style={isWide ? styles.wideItem : styles.stackedChips}>
          <FilterChips view={view} filter={filter} onChange={onChange} />
        </View>
      )}
      {isSheetOpen && (
        <FilterSheet
          view={view}
          filter={filter}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  wideBar: {flexDirection: 'row', alignItems: 'center', gap: 12},
  wideItem: {flex: 1},
  frame: {paddingRight: 0, backgroundColor: colors.card},
  buttons: {flexDirection: 'row'},
  stackedChips: {marginTop: 4, marginBottom: -8},
}));
