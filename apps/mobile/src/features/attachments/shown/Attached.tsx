import { attachmentIdsOf, urlOfAttachment, type Answer, type Attachment } from '@visual-ai-answer/contract';
import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { View } from 'react-native';
import { PageSheet } from '../../../blocks/attachments/PageSheet';
import { Icon, makeStyles, radius, space, Text, Touchable, touchTarget, useTextRoom } from '../../../ui';
import { counted } from '../../answer/steps/wording';

const THUMBNAIL = 96;

function Item({ attachment: { name, pages, thumbnail }, onPress }: { attachment: Attachment; onPress: () => void }) {
  const styles = useStyles();
  const { isCramped } = useTextRoom();
  return (
    <Touchable onPress={onPress} style={styles.item}>
      {thumbnail ? (
        <Image
          accessibilityLabel={`Your photo, ${name}`}
          source={thumbnail}
          cachePolicy="none"
          style={styles.thumbnail}
        />
      ) : (
        <View style={styles.chip}>
          <Icon icon={FileText} size={18} color="accent" />
          <Text variant="control" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
            {name}
          </Text>
          {!isCramped && (
            <Text variant="caption" color="muted" style={styles.pages}>
              {counted(pages, 'page')}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
}

/** The photos and files that came with a question. A tap opens one. */
export function Attached({ answer: { request, attachments = [] } }: { answer: Answer }) {
  const styles = useStyles();
  const [sheet, setSheet] = useState<{ attachment: Attachment; visible: boolean }>();
  const ids = attachmentIdsOf(request);
  if (ids.length === 0) return null;
  const source = sheet && {
    n: 1,
    title: sheet.attachment.name,
    url: urlOfAttachment(sheet.attachment),
    publisher: '',
    passage: '',
    date: null,
  };
  return (
    <View style={styles.row}>
      {attachments
        .filter(({ id }) => ids.includes(id))
        .map((attachment) => (
          <Item key={attachment.id} attachment={attachment} onPress={() => setSheet({ attachment, visible: true })} />
        ))}
      {sheet && source && (
        <PageSheet
          visible={sheet.visible}
          evidence={{ source }}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.sm,
    marginVertical: -space.xs,
  },
  item: { maxWidth: '100%', justifyContent: 'center', paddingVertical: space.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  name: { flexShrink: 1 },
  pages: { flexShrink: 0 },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: radius.md, borderWidth: 1, borderColor: colors.line },
}));
