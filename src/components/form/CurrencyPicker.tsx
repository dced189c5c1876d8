import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useServiceContext} from '../../context/ServiceProvider';
import {listCurrencies} from '../../domain/currencies';
import {foldCase} from '../../domain/text';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {ChoiceRow} from '../ListRow';
import {DialogFrame, DialogTitle} from '../overlay/Dialog';
import {Text} from '../Text';
import {FramedInput} from './FramedInput';

interface CurrencyListProps {
  value: string;
  onChange(currencyCode: string): void;
}

function CurrencyList({value, onChange}: CurrencyListProps) {
  const {t} = useTranslation();
  const {locale} = useServiceContext();
  const [query, setQuery] = useState('');
  const [options] = useState(() =>
    listCurrencies(locale.currencyCode).map(({code, symbol}) => {
      const name = t(`currencyNames.${code}`);
      return {code, name, searchText: foldCase(`${code} ${name} ${symbol}`)};
    }),
  );
  const foldedQuery = foldCase(query.trim());

  return (
    <View style={styles.container}>
      <FramedInput
        aria-label={t('common.currencyPicker.search')}
        placeholder={t('common.currencyPicker.search')}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
        leading={<Icon name="magnify" size={20} />}
        frameStyle={styles.search}
      />
      <FlatList
        data={options.filter(option => option.searchText.includes(foldedQuery))}
        keyExtractor={option => option.code}
        keyboardShouldPersistTaps="handled"
        renderItem={({item}) => (
          <ChoiceRow
            title={item.code}
            subtitle={item.name}
            isSelected={item.code === value}
            onPress={() => onChange(item.code)}
          />
        )}
        ListEmptyComponent={
          <Text color="secondaryText" style={styles.noMatch}>
            {t('common.currencyPicker.noMatch')}
          </Text>
        }
      />
    </View>
  );
}

/** A searchable dialog. Calls `onClose` before `onChange`. */
export function CurrencyPicker({
  value,
  onChange,
  onClose,
}: CurrencyListProps & {onClose(): void}) {
  const {t} = useTranslation();
  const title = t('common.currencyPicker.title');
  return (
    <DialogFrame
      hasDivider
      title={title}
      onRequestClose={onClose}
      actions={
        <Button variant="text" label={t('common.cancel')} onPress={onClose} />
      }>
      <DialogTitle title={title} />
      <CurrencyList
        value={value}
        onChange={currencyCode => {
          onClose();
          onChange(currencyCode);
        }}
      />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  container: {height: 464, flexShrink: 1, paddingHorizontal: 4},
  search: {marginHorizontal: 16, marginBottom: 8},
  noMatch: {padding: 24, textAlign: 'center'},
});
