import { limits } from '@visual-ai-answer/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, IconButton, Input, makeStyles, radius, space, Text, textUnits } from '../../ui';
import { sendOnEnter, useAskField } from '../answer/use-ask';
import { ChosenSites } from '../sites/ChosenSites';

const COUNT_FROM = limits.questionChars * 0.9;

export function AskBar() {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const { text, setText, sites, setSites, send, problem, offline } = useAskField('draft:ask');
  return (
    <View style={[styles.bar, focused && styles.focused]}>
      <Input
        aria-label="Ask anything"
        placeholder="Ask anything"
        variant="lead"
        value={text}
        onChangeText={setText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...sendOnEnter(send)}
        style={styles.input}
      />
      <View style={[styles.problem, Boolean(problem) && styles.told]}>
        {offline && <Icon icon={WifiOff} size={16} color="muted" />}
        <Text role="status" variant="caption" color={offline ? 'muted' : 'danger'} style={styles.fill}>
          {problem}
        </Text>
      </View>
      <View style={styles.controls}>
        <View style={styles.fill}>
          <ChosenSites sites={sites} onChange={setSites} />
        </View>
        {text.length >= COUNT_FROM && (
          <Text variant="caption" color={text.length > limits.questionChars ? 'danger' : 'muted'}>
            {text.length} / {limits.questionChars}
          </Text>
        )}
        <IconButton variant="primary" icon={ArrowUp} label="Ask" onPress={send} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: '0 6px 20px rgba(27, 26, 23, 0.05)',
  },
  focused: { borderColor: colors.accent },
  input: {
    minHeight: textUnits(54),
    maxHeight: 216,
    marginTop: 14,
    paddingHorizontal: space.lg,
    textAlignVertical: 'top',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: space.md,
    paddingTop: 0,
  },
  problem: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.lg },
  told: { paddingBottom: space.sm },
  fill: { flex: 1 },
}));
