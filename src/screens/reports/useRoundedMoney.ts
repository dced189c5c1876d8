import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useServiceContext} from '../../context/ServiceProvider';
import {getCurrency} from '../../domain/currencies';
import {
  formatRoundedMoney,
  type Precision,
} from '../../domain/reports/roundedMoney';

export function useRoundedMoney(currencyCode: string) {
  const {t} = useTranslation();
  const {locale} = useServiceContext();

  return useMemo(() => {
    const currency = getCurrency(currencyCode);
    const options = {
      separators: locale,
      suffixes: t('reports.scaleSuffixes', {returnObjects: true}),
    };
    return {
      /** With the currency's symbol: "$1.5k". */
      formatCompactAmount: (amountMinor: number) =>
        formatRoundedMoney(amountMinor, currency, {
          ...options,
          precision: 'compact',
        }),
      /** Signed and without a symbol: "+1,450". */
      formatChange: (amountMinor: number, precision: Precision) =>
        formatRoundedMoney(
          amountMinor,
          {...currency, symbol: ''},
          {...options, precision, signDisplay: 'always'},
        ),
    };
  }, [currencyCode, locale, t]);
}
