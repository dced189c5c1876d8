import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Chip} from '../../components/Chip';
import {findSignWarning} from './signWarning';
import type {DraftProps} from './useImportDraft';

export function PreviewNotices({draft: {preview}, onChange}: DraftProps) {
  const {t} = useTranslation();
  const {format, balances, totals} = preview;
  const [firstMismatch] = balances.mismatches;
  const signWarning = findSignWarning(preview);
  const currency = format.currency.code;
  const [fileCurrency = currency] =
    format.currencyCodes.length === 1 ? format.currencyCodes : [];

  return (
    <>
      {fileCurrency !== currency && (
        <Banner
          tone="warning"
          message={t('importing.notice.otherCurrency', {
            fileCurrency,
            currency,
          })}
        />
      )}
      {signWarning && (
        <Banner tone="warning" message={t(`importing.notice.${signWarning}`)}>
          <Chip
            icon="plus-minus-variant"
            label={t('importing.format.flipSigns')}
            onPress={() => onChange({isSignFlipped: true})}
          />
        </Banner>
      )}
      {firstMismatch && (
        <Banner
          tone="warning"
          message={t('importing.notice.balancesDiffer', {
            count: balances.mismatches.length,
            lineNumber: firstMismatch.lineNumber,
          })}
        />
      )}
      {!firstMismatch && balances.comparedCount > 0 && (
        <Banner tone="success" message={t('importing.notice.balancesAgree')} />
      )}
      {totals.truncatedCount > 0 && (
        <Banner
          tone="warning"
          message={t('importing.notice.truncated', {
            count: totals.truncatedCount,
          })}
        />
      )}
    </>
  );
}
