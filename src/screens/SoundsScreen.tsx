import type { ReactElement } from 'react';
import { Page } from '../components';
import { SectionTabs, type SoundsSection } from '../features/browser/SectionTabs';
import { SelectionFooter } from '../features/browser/SelectionFooter';
import { SoundBrowser } from '../features/browser/SoundBrowser';
import { PresetList } from '../features/library/PresetList';
import { PackList } from '../features/packs/PackList';
import { RestoreFooter } from '../features/store/RestoreFooter';
import type { TabScreenProps } from '../navigation/routes';

const SECTIONS: readonly SoundsSection[] = ['browse', 'library', 'store'];

export function SoundsScreen({ navigation, route }: TabScreenProps<'Sounds'>): ReactElement {
  const section = route.params?.section ?? 'browse';
  const showSection = (nextSection: SoundsSection): void =>
    navigation.setParams({ section: nextSection });
  return (
    <Page
      variant="tab"
      isScrollable={false}
      hasMargins={false}
      header={<SectionTabs sections={SECTIONS} section={section} onChange={showSection} />}
      footer={
        <>
          {section === 'browse' && <SelectionFooter />}
          {section === 'store' && <RestoreFooter />}
        </>
      }
    >
      {section === 'browse' && <SoundBrowser />}
      {section === 'library' && <PresetList onBrowse={() => showSection('browse')} />}
      {section === 'store' && <PackList />}
    </Page>
  );
}
