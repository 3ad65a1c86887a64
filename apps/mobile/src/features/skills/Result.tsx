import { languages, skills, type SkillInput } from '@visual-ai-answer/contract';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Markdown } from '../../blocks/markdown/Markdown';
import type { LocalAnswer } from '../../data';
import { Button, Card, directionOf, SectionHeading, Skeleton, space, Text } from '../../ui';
import { AnswerStatus } from '../answer/AnswerStatus';
import { ReadAloud } from '../answer/ReadAloud';
import { ReportButton } from '../privacy/ReportButton';
import { Edits } from './Edits';
import { Ideas } from './Ideas';
import { iconOf } from './skill-icons';
import type { SkillResult } from './use-result';

const LARGE_TEXT_CHARS = 400;

function tally({ edits }: SkillResult): string | undefined {
  return edits?.length ? `${edits.filter(({ accepted }) => accepted).length} of ${edits.length} applied` : undefined;
}

function Waiting({ stage = 'Writing' }: { stage?: string }) {
  return (
    <Card role="progressbar" aria-label={stage} style={styles.waiting}>
      <Skeleton />
      <Skeleton width="92%" />
      <Skeleton width="55%" />
    </Card>
  );
}

function Body({ answer, result }: Pick<Props, 'answer' | 'result'>) {
  const { text, original, edits, ideas, view } = result;
  const streaming = answer.status === 'streaming';
  if (!text) return streaming ? <Waiting stage={answer.stage} /> : null;
  if (edits) return <Edits original={original} edits={edits} onTurn={result.turn} />;
  if (ideas.length > 0) return <Ideas ideas={ideas} />;
  return (
    <Card>
      {view === 'markdown' ? (
        <View {...directionOf(text)}>
          <Markdown text={text} growing={streaming} />
        </View>
      ) : (
        <Text selectable variant={original.length < LARGE_TEXT_CHARS ? 'lead' : 'body'} {...directionOf(text)}>
          {text}
        </Text>
      )}
    </Card>
  );
}

interface Props extends Pick<ViewProps, 'onLayout'> {
  answer: LocalAnswer;
  request: SkillInput;
  result: SkillResult;
  onReplaced: (newId: string) => void;
  /** Given while more ideas can be asked for. */
  onMore?: () => void;
}

export function Result({ answer, request, result, onReplaced, onMore, onLayout }: Props) {
  const aside = tally(result) ?? languages.find(({ tag }) => tag === request.targetLang)?.name;
  // Each held edit already says so in its row.
  const notices = answer.notices.filter(({ code }) => !(result.edits && code === 'edits_held'));
  return (
    <View onLayout={onLayout} style={styles.result}>
      {(result.text !== '' || answer.status === 'streaming') && (
        <SectionHeading icon={iconOf(request.skill)} title={skills[request.skill].resultTitle}>
          <Text variant="caption" color="muted">
            {aside}
          </Text>
        </SectionHeading>
      )}
      <Body answer={answer} result={result} />
      {onMore && <Button variant="secondary" icon={Plus} label="More" onPress={onMore} />}
      <AnswerStatus answer={{ ...answer, notices }} onReplaced={onReplaced} />
      {result.text !== '' && answer.status !== 'streaming' && (
        <View style={styles.actions}>
          <ReadAloud wordsOf={() => result.forClipboard} language={request.targetLang ?? undefined} />
          <ReportButton answerId={answer.id} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: space.md },
  waiting: { gap: space.md },
  actions: { flexDirection: 'row', marginLeft: -space.md },
});
