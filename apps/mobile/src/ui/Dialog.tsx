import type { ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  children?: ReactNode;
  /** Buttons that stay in view while a long text scrolls above them. */
  actions?: ReactNode;
}

export function Dialog({ visible, onClose, title, message, children, actions }: Props) {
  const styles = useStyles();
  return (
    <Overlay visible={visible} label={title} onClose={onClose} align="center">
      {(shown) => (
        // The dialog takes the focus itself, so that a key which is still held down cannot agree to anything.
        <Animated.View tabIndex={-1} style={[styles.dialog, { opacity: shown }]}>
          <ScrollView
            tabIndex={actions ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text heading={2} variant="subtitle">
              {title}
            </Text>
            {message ? (
              <Text variant="callout" color="muted">
                {message}
              </Text>
            ) : null}
            {children}
          </ScrollView>
          {actions && <View style={styles.actions}>{actions}</View>}
        </Animated.View>
      )}
    </Overlay>
  );
}

interface Question {
  title: string;
  message?: string;
  /** The confirming button's label, a verb. */
  action: string;
  destructive?: boolean;
}

const usePending = create<{ question?: Question; settle?: (agreed: boolean) => void }>(() => ({}));

/** Resolves to whether the user agreed. `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  usePending.getState().settle?.(false);
  return new Promise((settle) => usePending.setState({ question, settle }));
}

export function ConfirmHost() {
  const { question, settle } = usePending();
  if (!question) return null;
  const reply = (agreed: boolean) => {
    usePending.setState({ settle: undefined });
    settle?.(agreed);
  };
  return (
    <Dialog
      visible={Boolean(settle)}
      onClose={() => reply(false)}
      title={question.title}
      message={question.message}
      actions={
        <>
          <Button
            label={question.action}
            variant={question.destructive ? 'danger' : 'primary'}
            onPress={() => reply(true)}
          />
          <Button label="Cancel" variant="secondary" onPress={() => reply(false)} />
        </>
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radius.xl,
    outlineWidth: 0,
    outlineStyle: 'solid',
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: '0 16px 48px rgba(0, 0, 0, 0.25)',
  },
  content: { gap: space.md, padding: space.gutter, paddingBottom: space.lg },
  actions: { gap: space.sm, padding: space.gutter, paddingTop: space.sm },
}));
