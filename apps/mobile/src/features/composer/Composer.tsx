import { limits } from '@visual-ai-answer/contract';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useRef, type ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { pickers } from '../../platform/pickers';
import {
  IconButton,
  Input,
  makeStyles,
  radius,
  space,
  textUnits,
  useTextRoom,
  useTextScale,
  type InputHandle,
} from '../../ui';
import { LiveWords } from '../voice/LiveWords';
import { useReading } from '../voice/reading';
import { Waveform } from '../voice/Waveform';
import { SendButton, SilenceButton, StopButton } from './buttons';
import { FileChips } from './FileChips';
import { PickerChoices } from './PickerChoices';
import { sendOnEnter } from './send-on-enter';
import { StatusLine, type Problem } from './StatusLine';
import { useComposer, type Composing } from './use-composer';

export type { Message } from './use-composer';

/** Narrower than this, the camera is reached through the paperclip, and the paperclip by opening the pill. */
const ROOMY_WIDTH = 360;
const LARGE_TEXT = 1.3;

interface Props extends Composing {
  /** A card is always open. A pill, for a screen's footer, opens while it is in use. */
  form: 'card' | 'pill';
  label: string;
  /** The placeholder in large text, where the label would take two lines. */
  shortLabel?: string;
  placeholder?: string;
  sendLabel?: string;
  maxChars?: number;
  /** Switches beside the paperclip. */
  tools?: ReactNode;
  /** What the tools are set to. A problem takes its place. */
  note?: Problem;
  /** Buttons beside a pill at rest. */
  aside?: ReactNode;
  inputStyle?: StyleProp<ViewStyle>;
}

/** For a browser that cannot size a field by its content. */
function rowsFor(text: string) {
  return Platform.OS === 'web' ? { rows: Math.min(4, Math.floor(text.length / 32) + 1) } : undefined;
}

/** The one field for asking: typed or spoken words, with photos and files. */
export function Composer(props: Props) {
  const { form, label, shortLabel = label, sendLabel = 'Send', maxChars = limits.questionChars } = props;
  const { text, files, tools, aside, inputStyle, onSend, onStop } = props;
  const styles = useStyles();
  const input = useRef<InputHandle>(null);
  const { dictation, picking, sending, focus, ...composer } = useComposer(props);
  const textScale = useTextScale();
  const placeholder = props.placeholder ?? (textScale > LARGE_TEXT ? shortLabel : label);
  const isRoomy = useTextRoom().width >= ROOMY_WIDTH;
  const isReading = useReading(({ id }) => id !== undefined);

  const { heard } = dictation;
  const isCard = form === 'card';
  const isOpen = isCard || composer.isInUse;
  const variant = isCard && onSend ? 'lead' : 'body';
  const fieldStyle = [styles.field, isOpen ? styles[form] : styles.atRest, inputStyle];

  function correctWords() {
    dictation.cutShort();
    requestAnimationFrame(() => input.current?.focus());
  }

  const status = <StatusLine problem={composer.problem ?? props.note} length={text.length} maxChars={maxChars} />;
  const stop = onStop && <StopButton onPress={onStop} />;
  const send = onSend && (isCard || composer.hasInput) && (
    <SendButton
      label={sendLabel}
      isWaiting={sending.isWaiting}
      isSlow={sending.isSlow}
      onSend={sending.send}
      onHoldBack={sending.holdBack}
    />
  );
  const paperclip = files && (
    <IconButton quiet icon={Paperclip} label="Attach a photo or file" onPress={picking.attach} />
  );
  const microphone = dictation.isAvailable && (
    <IconButton
      {...(isOpen && onSend && !send && !stop ? { variant: 'primary' } : { quiet: true })}
      icon={Mic}
      label="Speak"
      onPress={composer.speak}
    />
  );
  const voice = isReading && !isCard ? <SilenceButton /> : microphone;

  return (
    <>
      <View style={!isCard && styles.fill}>
        {!isCard && status}
        <View style={[styles.frame, isCard && styles.raised, (focus.isFocused || picking.isHovering) && styles.active]}>
          {files && files.items.length > 0 && (
            <FileChips items={files.items} onRemove={composer.removeFile} onRetry={files.retry} />
          )}
          <View style={styles.row}>
            {heard && <LiveWords {...{ text, heard, variant }} style={fieldStyle} onPress={correctWords} />}
            <Input
              ref={input}
              aria-label={label}
              aria-invalid={text.length > maxChars}
              placeholder={placeholder}
              variant={variant}
              snug={!isOpen}
              value={text}
              onChangeText={composer.type}
              {...focus.field}
              {...(onSend ? sendOnEnter(sending.send) : { multiline: true })}
              {...(!isCard && rowsFor(text))}
              style={[styles.input, fieldStyle, heard && styles.hidden]}
            />
            {!isOpen && (
              <View style={[styles.row, styles.restingButtons]}>
                {isRoomy && !send && !stop && paperclip}
                {(isReading || (!send && (isRoomy || !stop))) && voice}
                {stop || send}
              </View>
            )}
          </View>
          {isCard && status}
          {isOpen && (
            <View {...focus.controls} style={[styles.row, styles.controls]}>
              <View style={styles.tools}>
                {files && pickers.camera && isRoomy && (
                  <IconButton quiet icon={Camera} label="Take a photo" onPress={() => picking.pick('camera')} />
                )}
                {paperclip}
                {!(heard && (isCard || !isRoomy)) && tools}
              </View>
              {heard ? (
                <>
                  <Waveform level={dictation.level} />
                  <IconButton variant="primary" icon={Mic} label="Finish speaking" onPress={dictation.stop} />
                </>
              ) : (
                <>
                  {voice}
                  {stop}
                  {send}
                </>
              )}
            </View>
          )}
          {picking.isChoosing && <PickerChoices onPick={picking.pick} />}
        </View>
      </View>
      {aside && <View style={[styles.aside, isOpen && styles.hidden]}>{aside}</View>}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  frame: { borderRadius: radius.xl, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  raised: { boxShadow: '0 6px 20px rgba(27, 26, 23, 0.05)' },
  active: { borderColor: colors.accent },
  input: { textAlignVertical: 'top' },
  field: { flex: 1, paddingHorizontal: space.lg },
  card: { minHeight: textUnits(54), maxHeight: 216, marginTop: 14 },
  pill: { maxHeight: 152, marginTop: space.xs, marginBottom: -space.xs, paddingVertical: 10 },
  atRest: { maxHeight: 132, paddingVertical: 11, paddingRight: 0 },
  restingButtons: { padding: 1 },
  controls: { paddingTop: space.xs, paddingLeft: space.xs, paddingRight: 10, paddingBottom: 10 },
  tools: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  aside: { flexDirection: 'row', marginBottom: 2, marginLeft: space.xs, marginRight: -space.xs },
}));
