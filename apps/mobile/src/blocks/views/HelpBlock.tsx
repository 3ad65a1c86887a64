import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { openPage } from '../../platform/browser';
import { Button, Card, makeStyles, space, Text, toast } from '../../ui';
import type { BlockProps } from './props';

function call(phone: string): void {
  Linking.openURL(`tel:${phone.replaceAll(' ', '')}`).catch(() => toast(`This device cannot call. Dial ${phone}.`));
}

export function HelpBlock({ block: { payload } }: BlockProps<'help'>) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Text weight="medium">{payload.text}</Text>
      {payload.contacts.map(({ label, phone, url }) => {
        if (phone) {
          const text = label.includes(phone) ? label : `${label}: ${phone}`;
          return <Button key={label} icon={Phone} label={text} onPress={() => call(phone)} />;
        }
        if (!url) return <Text key={label}>{label}</Text>;
        return (
          <Button
            key={label}
            variant="secondary"
            label={label}
            trailingIcon={ArrowUpRight}
            onPress={() => openPage(url)}
          />
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: space.md, borderColor: colors.accent, backgroundColor: colors.tint },
}));
