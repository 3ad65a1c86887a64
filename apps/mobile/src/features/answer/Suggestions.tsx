import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useData } from '../../data';
import { useAppNavigation } from '../../navigation/routes';
import { Divider, haptics, Icon, SectionHeading, space, Text, toast, Touchable } from '../../ui';

interface Props {
  title: string;
  questions: string[];
  /** The answer that they follow. */
  parentId?: string;
}

/** Questions to ask with one tap. */
export function Suggestions({ title, questions, parentId }: Props) {
  const navigation = useAppNavigation();
  const { answers } = useData();
  if (questions.length === 0) return null;

  async function ask(text: string) {
    haptics.tap();
    const started = await answers.start({ kind: 'ask', text, parentId });
    if (started.ok) navigation.navigate('Answer', { id: started.value });
    else toast(started.failure.message, { tone: 'error' });
  }
  return (
    <View style={styles.section}>
      <SectionHeading icon={MessageCircle} title={title} />
      {questions.map((text, index) => (
        <View key={text}>
          {index > 0 && <Divider />}
          <Touchable onPress={() => void ask(text)} style={styles.row}>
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
