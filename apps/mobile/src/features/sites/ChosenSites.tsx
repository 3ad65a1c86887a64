import { limits } from '@visual-ai-answer/contract';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, IconButton } from '../../ui';
import { SitesSheet } from './SitesSheet';

/** A button that keeps a question to chosen sites. With none, every site is searched. */
export function ChosenSites({ sites, onChange }: { sites: string[]; onChange: (sites: string[]) => void }) {
  const [choosing, setChoosing] = useState(false);
  const label = sites.length > 1 ? `${sites.length} sites` : (sites[0] ?? 'All sites');
  const choose = () => setChoosing(true);
  return (
    <>
      {sites.length > 0 ? (
        <Chip selected icon={Globe} label={label} aria-label={`Search ${label}`} onPress={choose} style={styles.chip} />
      ) : (
        <IconButton quiet icon={Globe} label={`Search ${label}`} onPress={choose} />
      )}
      <SitesSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title="Search only these sites"
        purpose="This question and its follow-ups will take their sources from the sites that you add."
        sites={sites}
        limit={limits.chosenSites}
        onAdd={(added) => onChange([...sites, ...added])}
        onRemove={(site) => onChange(sites.filter((other) => other !== site))}
      />
    </>
  );
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start', flexShrink: 1, marginRight: 6 } });
