import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { View } from 'react-native';
import { Button, Card, directionOf, Footnote, Input, makeStyles, space } from '../../ui';
import type { HandEdit } from './use-hand-edit';

interface Props {
  edit: HandEdit;
  /** Whether the model can be asked to rewrite a selection. */
  canRefine: boolean;
}

export function Editor({ edit: { text = '', type, select }, canRefine }: Props) {
  const styles = useStyles();
  return (
    <>
      <View {...directionOf(text)}>
        <Card style={styles.card}>
          <Input
            autoFocus
            multiline
            scrollEnabled={false}
            aria-label="Edit the result"
            value={text}
            onChangeText={type}
            onSelectionChange={({ nativeEvent }) => select(nativeEvent.selection)}
            style={styles.input}
          />
        </Card>
      </View>
      {canRefine && <Footnote icon={WandSparkles} text="Select a passage to have only that rewritten." />}
    </>
  );
}

export function EditorButtons({ edit, canRefine }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {canRefine && edit.hasSelection && (
        <Button
          variant="secondary"
          icon={WandSparkles}
          label="Rewrite selection"
          onPress={edit.rewriteSelection}
          style={styles.wide}
        />
      )}
      <Button variant="secondary" label="Cancel" onPress={edit.cancel} style={styles.half} />
      <Button label="Done" onPress={edit.save} style={styles.half} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderColor: colors.accent },
  input: { minHeight: 96, textAlignVertical: 'top' },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  wide: { width: '100%' },
  half: { flexGrow: 1, flexBasis: '40%' },
}));
