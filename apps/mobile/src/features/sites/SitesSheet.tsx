import { siteSchema } from '@visual-ai-answer/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Field, IconButton, Sheet, space, Text } from '../../ui';

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  purpose: string;
  sites: string[];
  limit: number;
  onAdd: (sites: string[]) => void;
  onRemove: (site: string) => void;
}

/** Edits a list of sites. They can be typed or pasted as names or addresses, several at a time. */
export function SitesSheet({ visible, onClose, title, purpose, sites, limit, onAdd, onRemove }: Props) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function add(): boolean {
    const read = siteSchema.array().safeParse(typed.split(/[\s,;]+/).filter(Boolean));
    const added = [...new Set(read.data)].filter((site) => !sites.includes(site));
    const tooMany = sites.length + added.length > limit ? `The list can hold up to ${limit} sites` : undefined;
    const problem = read.error?.issues[0]?.message ?? tooMany;
    setError(problem);
    if (problem) return false;
    if (added.length > 0) onAdd(added);
    setTyped('');
    return true;
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={title}>
      <Text variant="callout" color="muted">
        {purpose}
      </Text>
      <Field
        label="Add a site"
        placeholder="example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={add}
        trailing={<IconButton icon={Plus} label="Add" color="accent" onPress={add} style={styles.add} />}
      />
      {sites.length > 0 && (
        <View style={styles.sites}>
          {sites.map((site) => (
            <Chip
              key={site}
              label={site}
              aria-label={`Remove ${site}`}
              trailingIcon={X}
              onPress={() => onRemove(site)}
            />
          ))}
        </View>
      )}
      <Button label="Done" onPress={() => add() && onClose()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  add: { marginRight: -space.md },
  sites: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
