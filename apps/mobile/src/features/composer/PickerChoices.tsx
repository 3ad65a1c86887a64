import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import { View } from 'react-native';
import { pickers, type PickerName } from '../../platform/pickers';
import { Icon, makeStyles, radius, space, Text, Touchable } from '../../ui';

const choices = [
  { name: 'camera', label: 'Camera', icon: Camera },
  { name: 'photos', label: 'Photos', icon: Image },
  { name: 'files', label: 'Files', icon: FileText },
] as const;

/** In the composer and not on a sheet, since iOS cannot open a picker while a sheet is leaving. */
export function PickerChoices({ onPick }: { onPick: (name: PickerName) => void }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Attach from" style={styles.choices}>
      {choices
        .filter(({ name }) => pickers[name])
        .map(({ name, label, icon }) => (
          <Touchable key={name} onPress={() => onPick(name)} style={styles.choice}>
            <Icon icon={icon} color="accent" />
            <Text variant="control" color="accent">
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.sm, paddingTop: 0 },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.xl - space.sm,
    backgroundColor: colors.tint,
  },
}));
