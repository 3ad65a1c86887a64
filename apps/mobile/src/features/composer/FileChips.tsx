import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useData, type DraftFile, type Transfer } from '../../data';
import { Icon, IconButton, makeStyles, Pulse, radius, space, Text, textUnits } from '../../ui';
import { counted } from '../answer/steps/wording';

/** The screen's gutters and the composer's own padding. */
const MARGINS = 2 * (space.gutter + 11);
const kindNames = { picture: 'Photo', docx: 'Document', csv: 'Table', text: 'Text' };

function progressOf({ attachment, refusal }: DraftFile, { sent, pages, failure }: Transfer): string {
  if (attachment) return attachment.kind === 'pdf' ? counted(attachment.pages, 'page') : kindNames[attachment.kind];
  if (refusal) return 'Cannot be used';
  if (failure) return failure.kind === 'offline' ? 'Waiting to upload' : 'Not uploaded';
  if (sent < 1) return `Uploading ${Math.floor(sent * 100)}%`;
  return pages?.total ? `Reading page ${Math.min(pages.done + 1, pages.total)} of ${pages.total}` : 'Reading';
}

interface Actions {
  onRemove: (id: string) => void;
  onRetry: () => void;
}

function FileChip({ item, onRemove, onRetry }: Actions & { item: DraftFile }) {
  const styles = useStyles();
  const { id, file, attachment, refusal } = item;
  const transfer = useStore(useData().uploads.transfers, (all) => all[id]) ?? { sent: 0 };
  const isOnDevice = !attachment && !refusal;
  const isStalled = transfer.failure !== undefined && transfer.failure.kind !== 'offline';
  const picture = isOnDevice && /\.(jpe?g|png|webp|gif)$/i.test(file.name) ? file.uri : attachment?.thumbnail;
  const maxWidth = useWindowDimensions().width - MARGINS;
  return (
    <View role="group" aria-label={file.name} style={[styles.chip, { maxWidth }, Boolean(refusal) && styles.refused]}>
      <View style={[styles.thumbnail, Boolean(refusal) && styles.refusedThumbnail]}>
        <Icon icon={refusal ? CircleAlert : FileText} color={refusal ? 'danger' : 'accent'} />
        {picture && (
          <Image
            accessibilityLabel="Preview"
            source={{ uri: picture }}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.words}>
        <Text variant="control" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="caption" color={refusal || isStalled ? 'danger' : 'muted'} numberOfLines={1}>
          {progressOf(item, transfer)}
        </Text>
      </View>
      {isStalled && <IconButton quiet icon={RefreshCw} label={`Upload ${file.name} again`} onPress={onRetry} />}
      <IconButton quiet icon={X} label={`Remove ${file.name}`} onPress={() => onRemove(id)} />
      {isOnDevice && !transfer.failure && <Pulse style={[styles.progress, { width: `${transfer.sent * 100}%` }]} />}
    </View>
  );
}

/** A draft's files in one line that scrolls sideways, with the newest in view. */
export function FileChips({ items, ...actions }: Actions & { items: DraftFile[] }) {
  const styles = useStyles();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const lastWidth = useRef(0);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.chips}
      onContentSizeChange={(width) => {
        if (width > lastWidth.current) scroller.current?.scrollToEnd();
        lastWidth.current = width;
      }}
    >
      {items.map((item) => (
        <FileChip key={item.id} item={item} {...actions} />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  chips: { gap: space.sm, paddingHorizontal: 10, paddingTop: 10 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingLeft: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  refused: { borderColor: colors.danger },
  thumbnail: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
    overflow: 'hidden',
  },
  refusedThumbnail: { backgroundColor: colors.dangerTint },
  words: { flexShrink: 1, maxWidth: textUnits(160), marginLeft: 10 },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: colors.accent },
}));
