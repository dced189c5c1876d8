import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/overlay/Dialog';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {useColors} from '../../theme/theme';

interface ExportProgressDialogProps {
  /** In 0..1, or undefined while the platform converts the PDF, for which it reports no progress. */
  fraction: number | undefined;
  onCancel(): void;
}

export function ExportProgressDialog({
  fraction,
  onCancel,
}: ExportProgressDialogProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const title = t('exporting.progress.title');

  return (
    <Dialog
      title={title}
      onRequestClose={() => undefined}
      actions={
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      }>
      {fraction === undefined ? (
        <View style={styles.row}>
          <ActivityIndicator accessibilityLabel={title} color={colors.accent} />
          <Text size="small" color="secondaryText" style={styles.message}>
            {t('exporting.progress.rendering')}
          </Text>
        </View>
      ) : (
        <ProgressBar label={title} fraction={fraction} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  message: {flex: 1},
});
