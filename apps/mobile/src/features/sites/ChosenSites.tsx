import { limits } from '@visual-ai-answer/contract';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui';
import { SitesSheet } from './SitesSheet';

/** A chip that keeps a question to chosen sites. With none, every site is searched. */
export function ChosenSites({ sites, onChange }: { sites: string[]; onChange: (sites: string[]) => void }) {
  const [choosing, setChoosing] = useState(false);
  const label = sites.length > 1 ? `${sites.length} sites` : (sites[0] ?? 'All sites');
  return (
    <>
      <Chip
        icon={Globe}
        label={label}
        aria-label={`Search ${label}`}
        selected={sites.length > 0}
        onPress={() => setChoosing(true)}
        style={styles.chip}
      />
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

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start', flexShrink: 1 } });
