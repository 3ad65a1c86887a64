import { useState, type ComponentProps } from 'react';
import { Button, Field, Sheet, type Glyph } from '../../ui';
import { Row } from './Section';

interface Props extends Omit<ComponentProps<typeof Field>, 'onChange'> {
  icon: Glyph;
  onChange: (text: string) => void;
}

/** A setting in the user's own words. However its sheet is closed, what was typed is saved. */
export function TextRow({ icon, label, value = '', onChange, ...field }: Props) {
  const [editing, setEditing] = useState(false);
  const [typed, setTyped] = useState(value);
  function edit() {
    setTyped(value);
    setEditing(true);
  }
  function close() {
    setEditing(false);
    if (typed.trim() !== value) onChange(typed);
  }
  return (
    <>
      <Row icon={icon} label={label} value={value || 'Not set'} onPress={edit} />
      <Sheet visible={editing} onClose={close} title={label}>
        <Field
          hideLabel
          autoFocus
          label={label}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={field.multiline ? undefined : close}
          {...field}
        />
        <Button label="Done" onPress={close} />
      </Sheet>
    </>
  );
}
