import { newsChoicesSchema } from '@visual-ai-answer/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { useResource } from '../../data';
import { Button, Chip, Notice, Sheet, Skeleton, space, Text, type Glyph } from '../../ui';
import { FollowedTopics, useTypedTopic } from './FollowedTopics';
import { useNewsPreferences } from './use-news';
import { capitalised, MINUTE_MS } from './wording';

interface GroupProps<Value> {
  title: string;
  note: string;
  offered: Value[] | undefined;
  chosen: Value[];
  labelOf?: (value: Value) => string;
  chosenIcon?: Glyph;
  onToggle: (value: Value, isChosen: boolean) => void;
}

/** What was chosen stays on offer after the server's feeds have dropped it, so that it can be undone. */
function ChoiceGroup<Value extends string>(props: GroupProps<Value>) {
  const { title, note, offered = [], chosen, labelOf = capitalised, chosenIcon, onToggle } = props;
  if (offered.length === 0 && chosen.length === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <Text heading={3} variant="label">
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {note}
      </Text>
      <View style={styles.chips}>
        {[...new Set([...offered, ...chosen])].map((value) => {
          const isChosen = chosen.includes(value);
          const icon = isChosen ? chosenIcon : undefined;
          return (
            <Chip
              key={value}
              label={labelOf(value)}
              icon={icon}
              selected={isChosen}
              onPress={() => onToggle(value, !isChosen)}
            />
          );
        })}
      </View>
    </View>
  );
}

function Choices() {
  const [{ topics = [], region, language, hiddenPublishers = [] }, change] = useNewsPreferences();
  const { data, loading, refresh } = useResource('/news/choices', newsChoicesSchema, { maxAgeMs: MINUTE_MS });
  if (loading) return <Skeleton height={320} />;
  return (
    <>
      {!data && (
        <Notice message="The choices could not be loaded." action={{ label: 'Retry', onPress: () => void refresh() }} />
      )}
      <ChoiceGroup
        title="Topics"
        note={topics.length > 0 ? 'Home shows only these.' : 'Home shows them all until you choose some.'}
        offered={data?.topics}
        chosen={topics}
        onToggle={(topic, isChosen) =>
          change({ topics: isChosen ? [...topics, topic] : topics.filter((each) => each !== topic) })
        }
      />
      <ChoiceGroup
        title="Region"
        note="Its stories come first."
        offered={data?.regions}
        chosen={region ? [region] : []}
        onToggle={(value, isChosen) => change({ region: isChosen ? value : null })}
      />
      <ChoiceGroup
        title="Language"
        note="Only stories in this language."
        offered={data?.languages.map(({ code }) => code)}
        chosen={language ? [language] : []}
        labelOf={(value) => capitalised(data?.languages.find(({ code }) => code === value)?.name ?? value)}
        onToggle={(value, isChosen) => change({ language: isChosen ? value : null })}
      />
      <ChoiceGroup
        title="Hide publishers"
        note="Their reports are left out of your stories."
        offered={data?.publishers}
        chosen={hiddenPublishers}
        labelOf={String}
        chosenIcon={EyeOff}
        onToggle={(name, isChosen) => change(isChosen ? { hide: [name] } : { unhide: [name] })}
      />
    </>
  );
}

export function NewsSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const typed = useTypedTopic();
  function finish(): void {
    typed.follow();
    onClose();
  }
  return (
    <Sheet visible={visible} onClose={onClose} title="Your news">
      <FollowedTopics typed={typed} />
      <Choices />
      <Button label="Done" onPress={finish} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: space.xs },
});
