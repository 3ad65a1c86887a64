import type { Correction } from '@visual-ai-answer/contract';
import Check from 'lucide-react-native/icons/check';
import { Fragment } from 'react';
import { Text as Run, View } from 'react-native';
import { Button, Card, Divider, haptics, makeStyles, Notice, space, Text } from '../../ui';
import { inWords, MarkedText, Replacement, visible } from './MarkedText';
import { useChoices } from './use-choices';

function Marked({ edit, onPress }: { edit: Correction; onPress: () => void }) {
  const styles = useStyles();
  if (edit.accepted) return <Replacement edit={edit} onPress={onPress} />;
  return (
    <Run onPress={onPress} style={edit.touches ? styles.held : styles.kept}>
      {edit.before}
    </Run>
  );
}

function EditRow({ edit, onPress }: { edit: Correction; onPress: () => void }) {
  const styles = useStyles();
  const { before, after, accepted, touches } = edit;
  const action = accepted ? 'Reject' : 'Accept';
  return (
    <View style={styles.row}>
      <View style={styles.change}>
        <Text variant="callout" color="muted">
          {after ? null : 'Remove '}
          {before ? <Run style={accepted && styles.struck}>{visible(before)}</Run> : 'Add'}
          {before && after ? '  →  ' : ' '}
          <Text variant="label" color={accepted ? 'accent' : 'muted'}>
            {visible(after)}
          </Text>
        </Text>
        {touches ? (
          <Text variant="caption" color="warning">
            {touches === 'name' ? 'May change a name' : 'Changes an amount'}
          </Text>
        ) : !accepted ? (
          <Text variant="caption" color="muted">
            Kept as you wrote it
          </Text>
        ) : null}
      </View>
      <Button variant="plain" label={action} aria-label={`${action}: ${inWords(edit)}`} onPress={onPress} />
    </View>
  );
}

interface Props {
  answerId: string;
  original: string;
  edits: Correction[];
  /** Whether the model got through all of the text. */
  isWhole: boolean;
}

/** The text with its edits in place, then each edit with a button. A tap on either turns the edit. */
export function Edits({ answerId, original, edits, isWhole }: Props) {
  const turnOver = useChoices(answerId, edits);
  const turn = (edit: Correction) => () => {
    haptics.select();
    turnOver(edit);
  };
  return (
    <>
      <Card>
        <MarkedText
          variant="lead"
          text={original}
          marks={edits}
          draw={(edit) => <Marked edit={edit} onPress={turn(edit)} />}
        />
      </Card>
      {edits.length === 0 ? (
        isWhole && <Notice tone="info" icon={Check} message="No mistakes found." />
      ) : (
        <Card padded={false}>
          {edits.map((edit, index) => (
            <Fragment key={edit.start}>
              {index > 0 && <Divider />}
              <EditRow edit={edit} onPress={turn(edit)} />
            </Fragment>
          ))}
        </Card>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  kept: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
  held: { color: colors.warning, backgroundColor: colors.warningTint },
  struck: { textDecorationLine: 'line-through' },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.xs },
  change: { flex: 1, paddingVertical: space.sm },
}));
