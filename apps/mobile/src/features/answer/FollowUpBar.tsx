import type { Answer } from '@visual-ai-answer/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { IconButton, Input, makeStyles, radius, space, Text, useTextScale } from '../../ui';
import { BookmarkButton } from '../saved/BookmarkButton';
import { ShareButton } from '../share/ShareButton';
import { StopBar } from './StopBar';
import { sendOnEnter, useAskField } from './use-ask';

/** For a browser that cannot size a field by its content. */
function rowsFor(text: string) {
  return Platform.OS === 'web' ? { rows: Math.min(4, Math.floor(text.length / 24) + 1) } : undefined;
}

interface Props {
  /** The turn that a follow-up continues. */
  answer: Answer;
  /** The turn that is bookmarked or shared, when the user has scrolled to another. */
  shownId?: string;
}

/** A footer: Stop while the answer streams, then the follow-up field; bookmark and share unless typing. */
export function FollowUpBar({ answer, shownId }: Props) {
  const styles = useStyles();
  // A browser focuses the button as it is pressed, and it must not then move from under the finger.
  const [focus, setFocus] = useState<'field' | 'button'>();
  const focusOf = (part: typeof focus) => ({ onFocus: () => setFocus(part), onBlur: () => setFocus(undefined) });
  const { text, setText, send, problem, offline } = useAskField(`draft:thread:${answer.threadId}`, answer.id);
  const largeText = useTextScale() > 1.3;
  const streaming = answer.status === 'streaming';
  const typing = Boolean(text && focus) && !streaming;
  return (
    <>
      <View style={styles.main}>
        {problem && !streaming ? (
          <Text role="status" variant="caption" color={offline ? 'muted' : 'danger'} style={styles.problem}>
            {problem}
          </Text>
        ) : null}
        {streaming ? (
          <StopBar answer={answer} />
        ) : (
          <View style={[styles.field, focus === 'field' && styles.focused]}>
            <Input
              aria-label="Ask a follow-up"
              placeholder={largeText ? 'Follow up' : 'Ask a follow-up'}
              value={text}
              onChangeText={setText}
              {...focusOf('field')}
              {...sendOnEnter(send)}
              {...rowsFor(text)}
              style={styles.input}
            />
            {text ? (
              <IconButton
                variant="primary"
                icon={ArrowUp}
                label="Send follow-up"
                onPress={send}
                {...focusOf('button')}
              />
            ) : null}
          </View>
        )}
      </View>

      <View style={[styles.keep, typing && styles.aside]}>
        <BookmarkButton answerId={shownId ?? answer.id} />
        <ShareButton answerId={shownId ?? answer.id} />
      </View>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  main: { flex: 1, gap: 6 },
  problem: { paddingLeft: space.lg },
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 1,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  input: { flex: 1, maxHeight: 132, paddingVertical: 10, paddingLeft: space.lg, paddingRight: space.xs },
  aside: { display: 'none' },
  keep: { flexDirection: 'row', marginBottom: 2, marginLeft: space.xs, marginRight: -space.xs },
}));
