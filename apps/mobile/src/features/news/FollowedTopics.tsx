import { newsLimits } from '@visual-ai-answer/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useData } from '../../data';
import { Chip, Field, IconButton, space } from '../../ui';
import { useNewsPreferences } from './use-news';

/** The sheet holds this, so that Done also follows what is typed. */
export function useTypedTopic() {
  const { store } = useData();
  const [, change] = useNewsPreferences();
  const [text, setText] = useState('');
  function follow(): void {
    const title = text.replace(/\s+/g, ' ').trim();
    const seenAt = new Date(store.now()).toISOString();
    if (title) change({ follow: { kind: 'topic', id: title.toLowerCase(), title, seenAt } });
    setText('');
  }
  return { text, setText, follow };
}

export function FollowedTopics({ typed }: { typed: ReturnType<typeof useTypedTopic> }) {
  const [{ follows = [] }, change] = useNewsPreferences();
  return (
    <View style={styles.topics}>
      <Field
        label="Follow a topic"
        placeholder="A person, place or subject"
        maxLength={newsLimits.topicChars}
        enterKeyHint="done"
        value={typed.text}
        onChangeText={typed.setText}
        onSubmitEditing={typed.follow}
        trailing={<IconButton icon={Plus} label="Follow" color="accent" onPress={typed.follow} style={styles.add} />}
      />
      <View style={styles.chips}>
        {follows
          .filter(({ kind }) => kind === 'topic')
          .map(({ id, title }) => (
            <Chip
              key={id}
              label={title}
              aria-label={`Unfollow ${title}`}
              trailingIcon={X}
              onPress={() => change({ unfollow: id })}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topics: { gap: space.xs },
  add: { marginRight: -space.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
