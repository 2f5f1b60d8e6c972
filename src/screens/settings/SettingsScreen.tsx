import {useState} from 'react';
import {LanguageSheet} from '../../components/LanguageSheet';
import {ListGroup} from '../../components/ListGroup';
import {InfoRow, ListRow, NavigationRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {getLanguageName} from '../../domain/search/languages';
import {useApp} from '../../hooks/AppContext';
import {useShowError} from '../../hooks/useShowError';
import {useStoreData} from '../../hooks/useStoreData';
import {useUpdateSettings} from '../../hooks/useUpdateSettings';
import {clearRecentQueries} from '../../store/preferences';
import {APP_VERSION} from '../../utils/appInfo';
import {LicensesSheet} from './LicensesSheet';
import {SubtitleSettings} from './SubtitleSettings';
import {SectionTitle} from '../../components/SectionTitle';

export function SettingsScreen() {
  const {store, toasts} = useApp();
  const defaultLanguage = useStoreData(data => data.settings.defaultLanguage);
  const updateSettings = useUpdateSettings();
  const showError = useShowError();
  const [openSheet, setOpenSheet] = useState<'language' | 'licenses' | null>(null);

  function clearSearches(): void {
    clearRecentQueries(store).then(
      () => toasts.show({tone: 'success', message: 'Recent searches cleared'}),
      showError,
    );
  }

  return (
    <ScrollScreen hasTabBar>
      <TabHeader title="Settings" />
      <SubtitleSettings />

      <SectionTitle>Search</SectionTitle>
      <ListGroup>
        <NavigationRow
          title="Default language"
          value={getLanguageName(defaultLanguage)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow title="Clear recent searches" color="error" onPress={clearSearches} />
      </ListGroup>

      <SectionTitle>About</SectionTitle>
      <ListGroup>
        <InfoRow
          icon="shieldFilled"
          iconColor="success"
          title="Nothing is collected"
          description="No account, no analytics. Searches go only to the subtitle catalog, and your library stays on this device."
        />
        <NavigationRow title="Licenses" onPress={() => setOpenSheet('licenses')} />
        <InfoRow title="Version" value={APP_VERSION} />
      </ListGroup>

      {openSheet === 'language' && (
        <LanguageSheet
          title="Default language"
          selectedCode={defaultLanguage}
          onSelect={languageCode => updateSettings({defaultLanguage: languageCode})}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'licenses' && <LicensesSheet onClose={() => setOpenSheet(null)} />}
    </ScrollScreen>
  );
}
