import { answerRequestSchema, type RequestOf } from '@visual-ai-answer/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Field, IconButton, Sheet, space } from '../../ui';
import { sendOnEnter } from '../composer/send-on-enter';
import { ChosenSites } from '../sites/ChosenSites';
import { useDraft } from './use-draft';

interface Props {
  request: RequestOf<'ask'>;
  onAsk: (edited: RequestOf<'ask'>) => void;
}

/** The edit is kept as a draft until its answer has replaced this one. */
function Form({ request, onAsk }: Props) {
  const [text, setText] = useDraft(`draft:edit:${request.id}`, request.text);
  const [scope, setScope] = useState({ sites: request.sites, near: request.near });
  const [error, setError] = useState<string>();

  function send() {
    const edited = { ...request, ...scope, text };
    const problem = answerRequestSchema.safeParse(edited).error?.issues[0]?.message;
    setError(problem);
    if (!problem) onAsk(edited);
  }

  return (
    <>
      <Field
        hideLabel
        autoFocus
        label="Your question"
        value={text}
        error={error}
        onChangeText={setText}
        {...sendOnEnter(send)}
        style={styles.field}
      />
      <View style={styles.scope}>
        <ChosenSites sites={scope.sites ?? []} onChange={(sites) => setScope({ ...scope, sites })} />
        {scope.near ? (
          <Chip
            icon={MapPin}
            label={scope.near}
            aria-label={`Remove ${scope.near}`}
            trailingIcon={X}
            onPress={() => setScope({ ...scope, near: undefined })}
          />
        ) : null}
      </View>
      <Button label="Ask again" onPress={send} />
    </>
  );
}

export function EditQuestion({ request, onAsk }: Props) {
  const [editing, setEditing] = useState(false);
  function ask(edited: RequestOf<'ask'>) {
    setEditing(false);
    onAsk(edited);
  }
  return (
    <>
      <IconButton quiet icon={Pencil} label="Edit the question" onPress={() => setEditing(true)} />
      <Sheet visible={editing} onClose={() => setEditing(false)} title="Edit the question">
        <Form request={request} onAsk={ask} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 96, maxHeight: 200 },
  scope: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginVertical: -space.sm },
});
