import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Divider, Icon, SectionHeading, space, Text, toast, Touchable } from '../../ui';
import { useAsk } from './use-ask';

interface Props {
  title: string;
  questions: string[];
  /** The answer that they follow. */
  parentId?: string;
}

/** Questions to ask with one tap. */
export function Suggestions({ title, questions, parentId }: Props) {
  const ask = useAsk(parentId);
  if (questions.length === 0) return null;

  async function pick(text: string) {
    const failure = await ask(text);
    if (failure) toast(failure.message, { tone: 'error' });
  }
  return (
    <View style={styles.section}>
      <SectionHeading icon={MessageCircle} title={title} />
      {questions.map((text, index) => (
        <View key={text}>
          {index > 0 && <Divider />}
          <Touchable onPress={() => void pick(text)} style={styles.row}>
            <Text variant="callout" style={styles.text}>
              {text}
            </Text>
            <Icon icon={Plus} size={18} color="accent" />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 13 },
  text: { flex: 1 },
});
