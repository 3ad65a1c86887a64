import { skillNames, skills, type SkillName } from '@visual-ai-answer/contract';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip, ChipRow, column, space } from '../../ui';
import { iconOf } from './skill-icons';

export function SkillChips({ onPick }: { onPick: (skill: SkillName) => void }) {
  // A row that is cut off short of the screen's edge looks broken, and a mouse cannot swipe it.
  const roomy = useWindowDimensions().width > column.maxWidth;
  const chips = skillNames.map((skill) => (
    <Chip key={skill} icon={iconOf(skill)} label={skills[skill].label} onPress={() => onPick(skill)} />
  ));
  return roomy ? <View style={styles.wrapped}>{chips}</View> : <ChipRow>{chips}</ChipRow>;
}

const styles = StyleSheet.create({ wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
