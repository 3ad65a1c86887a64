import { languages, skills, type SkillInput } from '@visual-ai-answer/contract';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { LocalAnswer } from '../../data';
import { Button, SectionHeading, space, Text, Touchable } from '../../ui';
import { AnswerStatus } from '../answer/AnswerStatus';
import { Editor } from './Editor';
import { ResultActions } from './ResultActions';
import { ResultText } from './ResultText';
import { iconOf } from './skill-icons';
import { isGap } from './SkillFooter';
import type { HandEdit } from './use-hand-edit';
import type { SkillResult } from './use-result';
import type { Running } from './use-running';
import { Versions } from './Versions';

interface Props extends Pick<ViewProps, 'onLayout'> {
  answer: LocalAnswer;
  request: SkillInput;
  result: SkillResult;
  edit: HandEdit;
  running: Running;
  onReplaced: (newId: string) => void;
}

function Aside({ request, result }: Pick<Props, 'request' | 'result'>) {
  const { corrections = [], version, comparedWith, passage } = result;
  if (version > 0 && corrections.length === 0 && !passage) {
    const isShown = comparedWith !== undefined;
    return (
      <Touchable onPress={() => result.showChanges(!isShown)} style={styles.toggle}>
        <Text variant="control" color="accent">
          {isShown ? 'Hide changes' : 'Show changes'}
        </Text>
      </Touchable>
    );
  }
  const applied = corrections.filter(({ accepted }) => accepted).length;
  return (
    <Text variant="caption" color="muted">
      {corrections.length > 0
        ? `${applied} of ${corrections.length} applied`
        : languages.find(({ tag }) => tag === request.targetLang)?.name}
    </Text>
  );
}

export function Result({ answer, request, result, edit, running, onReplaced, onLayout }: Props) {
  const streaming = answer.status === 'streaming';
  const isEditing = edit.text !== undefined;
  // What is missing is said beside Copy, and each held edit says so in its row.
  const notices = answer.notices.filter((notice) => !isGap(notice) && notice.code !== 'edits_held');
  const status = <AnswerStatus key="status" answer={{ ...answer, notices }} onReplaced={onReplaced} />;
  // Why a text is as it was stands above it, since a long one would push that out of sight.
  const isAsItWas = Boolean(answer.setback) || notices.some(({ code }) => code === 'unchanged');
  return (
    <View onLayout={onLayout} style={styles.result}>
      {(result.text !== '' || streaming) && (
        <SectionHeading icon={iconOf(request.skill)} title={skills[request.skill].resultTitle}>
          {!isEditing && <Aside request={request} result={result} />}
        </SectionHeading>
      )}
      {isEditing ? (
        <Editor edit={edit} canRefine={answer.status === 'complete'} />
      ) : (
        <>
          {result.versions.length > 1 && <Versions result={result} />}
          {isAsItWas && status}
          <ResultText answer={answer} original={request.text} result={result} />
          {running.more && <Button variant="secondary" icon={Plus} label="More" onPress={running.more} />}
          {!isAsItWas && status}
          {result.text !== '' && !streaming && result.isLatest && (
            <ResultActions {...{ answer, request, result, running }} onEdit={edit.open} />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: space.md },
  toggle: { justifyContent: 'center', marginVertical: -space.sm },
});
