import { limits, skills, type Notice, type SkillName } from '@visual-ai-answer/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useData, type LocalAnswer } from '../../data';
import { Button, copy, Icon, IconButton, space, Text } from '../../ui';
import { useDraft } from '../answer/use-draft';
import { Composer } from '../composer/Composer';
import { iconOf } from './skill-icons';
import type { SkillResult } from './use-result';
import type { Running } from './use-running';

/** Says which of the user's text a result lacks. */
export const isGap = ({ code }: Notice) => code === 'content_missing' || code === 'untranslated';

interface Props {
  skill: SkillName;
  answer: LocalAnswer | undefined;
  /** The result is for what the fields hold. */
  answered: boolean;
  result: SkillResult;
  running: Running;
}

function RefineBar({
  threadId,
  result,
  running,
  aside,
}: Pick<Props, 'result' | 'running'> & { threadId: string; aside: ReactNode }) {
  const [text, setText] = useDraft(`draft:refine:${threadId}`);
  const { passage } = result;
  return (
    <View style={styles.column}>
      {passage && (
        <View style={styles.line}>
          <Text variant="caption" color="accent" numberOfLines={1} style={styles.fill}>
            “{result.text.slice(passage.start, passage.end).trim()}”
          </Text>
          <IconButton
            quiet
            icon={X}
            label="Unselect the passage"
            onPress={() => result.selectPassage(result.text)}
            style={styles.unselect}
          />
        </View>
      )}
      <View style={styles.row}>
        <Composer
          form="pill"
          label={passage ? 'Change this passage' : 'Change anything'}
          shortLabel="Change it"
          sendLabel="Make the change"
          maxChars={limits.instructionChars}
          text={text}
          onChangeText={setText}
          onSend={(message) => running.refine(message.text)}
          aside={aside}
        />
      </View>
    </View>
  );
}

function MainButton({ skill, answer, answered, result, running }: Props) {
  const { drafts } = useData();
  if (answer?.status === 'streaming')
    return <Button variant="secondary" icon={Square} label="Stop" onPress={running.stop} />;
  if (answer && !result.isLatest) {
    const restore = () =>
      drafts.rewrite(answer.id, { text: result.text, restored: true }).then(() => result.showVersion());
    return <Button variant="secondary" icon={RotateCcw} label="Restore this version" onPress={() => void restore()} />;
  }
  if (answered && result.text) {
    const { busy, refresh } = running.again;
    return <Button variant="secondary" icon={RotateCcw} label="Try again" busy={busy} onPress={refresh} />;
  }
  return <Button icon={iconOf(skill)} label={skills[skill].label} busy={running.isWaiting} onPress={running.run} />;
}

/** The next step, with Copy beside it. A result that is not whole says so here, where it would be copied. */
export function SkillFooter(props: Props) {
  const { answer, answered, result, running } = props;
  const isWhole = answer?.status === 'complete';
  const isPartial = answer && result.text !== '' && !isWhole && answer.status !== 'streaming';
  const copyButton = result.text !== '' && (
    <IconButton
      variant={answered && !isPartial ? 'primary' : 'plain'}
      icon={Copy}
      label="Copy"
      onPress={() => void copy(result.plainWords(), isPartial ? 'Copied, though it is incomplete' : undefined)}
    />
  );

  if (isWhole && result.isLatest && (answered || result.passage))
    return <RefineBar threadId={answer.threadId} result={result} running={running} aside={copyButton} />;
  const warning =
    running.problem ?? (isPartial && `Incomplete. ${answer.notices.find(isGap)?.message ?? 'It stops short.'}`);
  const color = running.problem ? 'danger' : 'warning';
  return (
    <View style={styles.column}>
      {warning ? (
        <View style={styles.line}>
          <Icon icon={CircleAlert} size={16} color={color} />
          <Text role="alert" variant="caption" color={color} style={styles.fill}>
            {warning}
          </Text>
        </View>
      ) : null}
      <View style={styles.row}>
        <View style={styles.fill}>
          <MainButton {...props} />
        </View>
        {copyButton && <View style={styles.copy}>{copyButton}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.xs },
  unselect: { marginVertical: -space.sm, marginRight: -space.xs },
  copy: { marginBottom: 2, marginLeft: space.xs, marginRight: -space.xs },
});
