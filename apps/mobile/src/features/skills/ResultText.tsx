import { changesBetween, plainText, readIdeaList } from '@visual-ai-answer/contract';
import { Text as Run, View } from 'react-native';
import { Markdown } from '../../blocks/markdown/Markdown';
import type { LocalAnswer } from '../../data';
import { Card, directionOf, makeStyles, Skeleton, space, Text, type TextVariant } from '../../ui';
import { Edits } from './Edits';
import { Ideas } from './Ideas';
import { inWords, MarkedText, Replacement } from './MarkedText';
import type { SkillResult } from './use-result';

const LARGE_TEXT_CHARS = 400;

function Waiting({ stage }: { stage?: string }) {
  return (
    <Card role="progressbar" aria-label={stage ?? 'Writing'} style={useStyles().waiting}>
      {stage ? (
        <Text variant="caption" color="muted">
          {stage}…
        </Text>
      ) : null}
      <Skeleton />
      <Skeleton width="92%" />
      <Skeleton width="55%" />
    </Card>
  );
}

function Changes({ from, to, variant }: { from: string; to: string; variant: TextVariant }) {
  const changes = changesBetween(from, to);
  return (
    <Card accessible role="img" aria-label={`Changes: ${changes.map(inWords).join('; ') || 'none to the words'}`}>
      <MarkedText variant={variant} text={from} marks={changes} draw={(edit) => <Replacement edit={edit} />} />
    </Card>
  );
}

interface Props {
  answer: LocalAnswer;
  original: string;
  result: SkillResult;
}

/** The version that is being looked at: with its selected passage, its changes, or as its skill shows it. */
export function ResultText({ answer, original, result }: Props) {
  const styles = useStyles();
  const { text, view, corrections, passage, comparedWith } = result;
  const streaming = answer.status === 'streaming';
  const isMarkdown = view === 'markdown' || view === 'ideas';
  const isBrief = original.length < LARGE_TEXT_CHARS && text.length < 2 * LARGE_TEXT_CHARS;
  const variant = isBrief && !isMarkdown ? 'lead' : 'body';

  if (!text) return streaming ? <Waiting stage={answer.stage} /> : null;
  if (passage) {
    const marks = [{ start: passage.start, before: text.slice(passage.start, passage.end) }];
    return (
      <Card>
        <MarkedText {...{ variant, text, marks }} draw={({ before }) => <Run style={styles.selected}>{before}</Run>} />
      </Card>
    );
  }
  if (comparedWith !== undefined) {
    const wordsOf = (version: string) => (isMarkdown ? plainText(version, { cited: false }) : version);
    return <Changes from={wordsOf(comparedWith)} to={wordsOf(text)} variant={variant} />;
  }
  if (corrections)
    return (
      <Edits answerId={answer.id} original={original} edits={corrections} isWhole={answer.status === 'complete'} />
    );
  if (view === 'ideas') {
    const { ideas, remarks } = readIdeaList(text);
    return (
      <>
        <Ideas ideas={ideas} />
        {remarks.length > 0 && <Markdown text={remarks.join('\n\n')} variant="callout" color="muted" />}
      </>
    );
  }
  return (
    <Card>
      {isMarkdown ? (
        <View {...directionOf(text)}>
          <Markdown text={text} growing={streaming} />
        </View>
      ) : (
        <Text selectable variant={variant} {...directionOf(text)}>
          {text}
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  waiting: { gap: space.md },
  selected: { color: colors.accent, backgroundColor: colors.tint },
}));
