import Check from 'lucide-react-native/icons/check';
import { Fragment } from 'react';
import { Text as Run, View } from 'react-native';
import { Button, Card, directionOf, Divider, haptics, makeStyles, Notice, space, Text } from '../../ui';
import type { ReviewedEdit } from './use-result';

interface Props {
  original: string;
  edits: ReviewedEdit[];
  onTurn: (edit: ReviewedEdit) => void;
}

const THIN_SPACE = '\u2009';

const visible = (text: string) => text.trim() || (text && 'space');

function inWords({ before, after }: ReviewedEdit): string {
  if (!before) return `add “${visible(after)}”`;
  return after ? `“${visible(before)}” to “${visible(after)}”` : `remove “${visible(before)}”`;
}

function Marked({ edit, onPress }: { edit: ReviewedEdit; onPress: () => void }) {
  const styles = useStyles();
  if (!edit.accepted) {
    return (
      <Run onPress={onPress} style={edit.touches ? styles.held : styles.kept}>
        {edit.before}
      </Run>
    );
  }
  return (
    <Run onPress={onPress}>
      <Run style={styles.removed}>{edit.before}</Run>
      {edit.before && edit.after ? THIN_SPACE : null}
      <Run style={styles.added}>{edit.after}</Run>
    </Run>
  );
}

function EditRow({ edit, onPress }: { edit: ReviewedEdit; onPress: () => void }) {
  const styles = useStyles();
  const { before, after, accepted, touches } = edit;
  const action = accepted ? 'Reject' : 'Accept';
  return (
    <View style={styles.row}>
      <View style={styles.change}>
        <Text variant="callout" color="muted">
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

/** The text with its edits in place, then each edit with a button. A tap on either turns the edit. */
export function Edits({ original, edits, onTurn }: Props) {
  const endOf = (edit?: ReviewedEdit) => (edit ? edit.start + edit.before.length : 0);
  const turn = (edit: ReviewedEdit) => () => {
    haptics.select();
    onTurn(edit);
  };
  return (
    <>
      <Card>
        <Text variant="lead" {...directionOf(original)}>
          {edits.map((edit, index) => (
            <Fragment key={edit.start}>
              {original.slice(endOf(edits[index - 1]), edit.start)}
              <Marked edit={edit} onPress={turn(edit)} />
            </Fragment>
          ))}
          {original.slice(endOf(edits.at(-1))).trimEnd()}
        </Text>
      </Card>
      {edits.length === 0 ? (
        <Notice tone="info" icon={Check} message="No mistakes found." />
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
  removed: { color: colors.danger, backgroundColor: colors.dangerTint, textDecorationLine: 'line-through' },
  added: { color: colors.accent, backgroundColor: colors.tint, textDecorationLine: 'underline' },
  kept: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
  held: { color: colors.warning, backgroundColor: colors.warningTint },
  struck: { textDecorationLine: 'line-through' },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.xs },
  change: { flex: 1, paddingVertical: space.sm },
}));
