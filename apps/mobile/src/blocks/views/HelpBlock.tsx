import type { BlockOf } from '@visual-ai-answer/contract';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { openPage } from '../../platform/browser';
import { call } from '../../platform/call';
import { Card, Icon, makeStyles, radius, space, Text, Touchable } from '../../ui';
import type { BlockProps } from './props';

type Contact = BlockOf<'help'>['payload']['contacts'][number];

function reach({ phone, url }: Contact): void {
  if (phone) call(phone);
  else if (url) openPage(url);
}

/** The number is set large, for someone who has to dial it on another phone. */
function ContactRow({ contact, isFirst }: { contact: Contact; isFirst: boolean }) {
  const styles = useStyles();
  const { label, phone } = contact;
  const ink = isFirst ? 'onAccent' : 'ink';
  return (
    <Touchable
      role={phone ? 'button' : 'link'}
      aria-label={phone ? `${label}: ${phone}` : label}
      onPress={() => reach(contact)}
      style={[styles.row, isFirst && styles.first]}
    >
      <View style={styles.words}>
        <Text variant={phone ? 'control' : 'label'} color={ink}>
          {label}
        </Text>
        {phone ? (
          <Text variant="subtitle" color={ink}>
            {/* Isolated, or right-to-left text would reverse the order of its groups. */}
            {`\u2066${phone}\u2069`}
          </Text>
        ) : null}
      </View>
      <Icon icon={phone ? Phone : ArrowUpRight} size={22} color={isFirst ? 'onAccent' : 'accent'} />
    </Touchable>
  );
}

export function HelpBlock({ block: { payload } }: BlockProps<'help'>) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        {payload.headline ? (
          <Text variant="heading" heading={2}>
            {payload.headline}
          </Text>
        ) : null}
        <Text variant="callout">{payload.text}</Text>
      </View>
      {payload.contacts.map((contact, index) => (
        <ContactRow key={contact.label} contact={contact} isFirst={index === 0} />
      ))}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: space.sm, marginBottom: space.xs, borderColor: colors.tint, backgroundColor: colors.tint },
  message: { gap: space.xs, marginBottom: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  first: { backgroundColor: colors.accent },
  words: { flex: 1, alignItems: 'flex-start' },
}));
