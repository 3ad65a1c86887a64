import { siteOf, type Source } from '@visual-ai-answer/contract';
import Ban from 'lucide-react-native/icons/ban';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Notice, space } from '../../../ui';
import { usePreferences } from '../../settings/use-preferences';

/** A source's site, and the entry that blocks it, which may be a parent domain. An attachment has neither. */
function useSiteOf({ url, page }: Source) {
  const [{ blockedSites }, change] = usePreferences();
  const site = page ? undefined : siteOf(url);
  const blockedAs = blockedSites?.find((blocked) => `.${site}`.endsWith(`.${blocked}`));
  return { site, blockedAs, change };
}

export function BlockSiteButton({ source, compact }: { source: Source; compact?: boolean }) {
  const { site, blockedAs, change } = useSiteOf(source);
  if (!site || blockedAs) return null;
  const props = { icon: Ban, label: `Block ${site}`, onPress: () => change({ block: [site] }) };
  return compact ? <IconButton quiet {...props} /> : <Button variant="plain" {...props} />;
}

/** Stands where the site was blocked, since a toast would be hidden behind the sheet. */
export function BlockedSiteNotice({ source, onAnswerAgain }: { source: Source; onAnswerAgain: () => void }) {
  const { blockedAs, change } = useSiteOf(source);
  if (!blockedAs) return null;
  return (
    <View style={styles.blocked}>
      <Notice
        role="status"
        icon={Ban}
        message={`${blockedAs} is blocked from new answers.`}
        action={{ label: 'Undo', onPress: () => change({ unblock: [blockedAs] }) }}
      />
      <Button variant="secondary" icon={RefreshCw} label="Answer again without it" onPress={onAnswerAgain} />
    </View>
  );
}

const styles = StyleSheet.create({ blocked: { gap: space.sm, paddingBottom: space.md } });
