import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {useWrite} from '../../components/useWrite';
import {useServiceContext} from '../../context/ServiceProvider';
import {THEME_PREFERENCES, type Settings} from '../../domain/model';
import {updateSettings} from '../../services/settings';
import {useSetting} from '../../store/store';
import {BackupSection} from '../backup/BackupSection';
import type {ScreenProps} from '../routes';
import {PreferencesSection} from './PreferencesSection';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const {appVersion} = useServiceContext();
  const runWrite = useWrite();
  const themePreference = useSetting('theme');

  function handleChange(changes: Partial<Settings>) {
    runWrite(context => updateSettings(context, changes));
  }

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <ScrollContent>
        <Banner
          tone="info"
          icon="shield-lock-outline"
          title={t('settings.privacy.title')}
          message={t('settings.privacy.message')}
        />
        <PreferencesSection onChange={handleChange} />
        <Section title={t('settings.theme.title')}>
          <Card style={styles.themeCard}>
            <SegmentedControl
              label={t('settings.theme.title')}
              options={THEME_PREFERENCES.map(value => ({
                value,
                label: t(`settings.theme.${value}`),
              }))}
              value={themePreference}
              onChange={theme => handleChange({theme})}
            />
          </Card>
        </Section>
        <BackupSection onRestore={() => navigation.navigate('Restore')} />
        <Text size="small" color="secondaryText" style={styles.version}>
          {t('settings.version', {version: appVersion})}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  themeCard: {padding: 12},
  version: {paddingVertical: 12, textAlign: 'center'},
});
