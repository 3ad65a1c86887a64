import { skills } from '@visual-ai-answer/contract';
import { Image } from 'expo-image';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Telescope from 'lucide-react-native/icons/telescope';
import { StyleSheet, View } from 'react-native';
import { useData, usePictureUrl, type Entry } from '../../data';
import { useOpenAnswer } from '../../navigation/routes';
import { Icon, IconButton, makeStyles, radius, space, Text, Touchable, useTextRoom, type Glyph } from '../../ui';
import { iconOf } from '../skills/skill-icons';
import { storing } from './storing';
import { SwipeToRemove } from './SwipeToRemove';

const kinds = {
  ask: { icon: Sparkles, name: 'Answer' },
  deep: { icon: Telescope, name: 'Deep research' },
  trip: { icon: Route, name: 'Trip' },
  news: { icon: Newspaper, name: 'News' },
};

const statusNames = { complete: undefined, streaming: 'In progress', incomplete: 'Incomplete', failed: 'Failed' };

export interface Removal {
  icon: Glyph;
  /** Read by screen readers, before the entry's title. */
  label: string;
  onRemove: (entry: Entry) => void;
}

interface Props {
  entry: Entry;
  when: string;
  removal: Removal;
}

function Photo({ url }: { url: string }) {
  return <Image source={usePictureUrl(url)} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />;
}

export function EntryRow({ entry, when, removal }: Props) {
  const styles = useStyles();
  const { answers } = useData();
  const { isCramped } = useTextRoom();
  const openAnswer = useOpenAnswer();
  const { id, request, title, preview, photoUrl, turns } = entry;
  const { icon, name } =
    request.kind === 'skill'
      ? { icon: iconOf(request.skill), name: skills[request.skill].label }
      : kinds[entry.isDeep ? 'deep' : request.kind];
  const details = [name, when, turns > 1 && `${turns} questions`].filter(Boolean).join(' · ');
  const status = statusNames[entry.status];
  // Reading first takes a moment, and spares the next screen a frame without its answer.
  const open = () => answers.load(id).then(() => openAnswer({ id, request }));
  const remove = () => removal.onRemove(entry);

  return (
    <SwipeToRemove key={entry.threadId} onRemove={remove}>
      {(wasSwiped) => (
        <View style={styles.row}>
          <Touchable style={styles.entry} onPress={() => wasSwiped() || storing(open())}>
            {!isCramped && (
              <View aria-hidden style={styles.picture}>
                <Icon icon={icon} size={20} color="accent" />
                {photoUrl && <Photo url={photoUrl} />}
              </View>
            )}
            <View style={styles.words}>
              <Text variant="label" numberOfLines={isCramped ? 3 : 2}>
                {title}
              </Text>
              {preview ? (
                <Text variant="caption" color="muted" numberOfLines={1}>
                  {preview}
                </Text>
              ) : null}
              <Text variant="caption" color="muted">
                {details}
                {status && (
                  <Text variant="caption" weight="medium" color={entry.status === 'failed' ? 'danger' : 'warning'}>
                    {` · ${status}`}
                  </Text>
                )}
              </Text>
            </View>
          </Touchable>
          <IconButton
            quiet
            icon={removal.icon}
            label={`${removal.label}: ${title}`}
            onPress={remove}
            style={styles.remove}
          />
        </View>
      )}
    </SwipeToRemove>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  entry: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: space.md },
  picture: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
  remove: { marginRight: -space.md },
  words: { flex: 1, gap: 1 },
}));
