import { limits } from '@visual-ai-answer/contract';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { Chip, IconButton } from '../../ui';
import { SitesSheet } from './SitesSheet';

/** Says which sites a question keeps to. */
export const onlySites = (sites: string[]) => `Only ${sites.join(', ')}`;

interface Props {
  sites: string[];
  onChange: (sites: string[]) => void;
  /** Only the globe, for a row with no room for a name. */
  compact?: boolean;
}

/** A button that keeps a question to chosen sites. With none, every site is searched. */
export function ChosenSites({ sites, onChange, compact }: Props) {
  const [choosing, setChoosing] = useState(false);
  const label = sites.length > 1 ? `${sites.length} sites` : (sites[0] ?? 'All sites');
  const button = { icon: Globe, selected: sites.length > 0, onPress: () => setChoosing(true) };
  return (
    <>
      {compact ? (
        <IconButton quiet label={`Search ${label}`} {...button} />
      ) : (
        <Chip label={label} aria-label={`Search ${label}`} {...button} />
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
