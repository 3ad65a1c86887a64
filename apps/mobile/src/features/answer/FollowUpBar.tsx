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

/** A screen's footer: Stop while the answer streams, then the follow-up field; bookmark and share throughout. */
export function FollowUpBar({ answer, shownId }: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const { text, setText, send, problem, offline } = useAskField(`draft:thread:${answer.threadId}`, answer.id);
  const largeText = useTextScale() > 1.3;
  const streaming = answer.status === 'streaming';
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
          <View style={[styles.field, focused && styles.focused]}>
            <Input
              aria-label="Ask a follow-up"
              placeholder={largeText ? 'Follow up' : 'Ask a follow-up'}
              value={text}
              onChangeText={setText}
              onFocus={() => setFocused(true)}
              onBlur={() => setFocused(false)}
              {...sendOnEnter(send)}
              {...rowsFor(text)}
              style={styles.input}
            />
            {text ? <IconButton variant="primary" icon={ArrowUp} label="Send follow-up" onPress={send} /> : null}
          </View>
        )}
      </View>

      <View style={styles.keep}>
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
  keep: { flexDirection: 'row', marginBottom: 2, marginLeft: space.xs, marginRight: -space.xs },
}));
