import { skillNames, skills, type SkillName } from '@visual-ai-answer/contract';
import { Chip, ChipRow } from '../../ui';
import { iconOf } from './skill-icons';

export function SkillChips({ onPick }: { onPick: (skill: SkillName) => void }) {
  return (
    <ChipRow>
      {skillNames.map((skill) => (
        <Chip key={skill} icon={iconOf(skill)} label={skills[skill].label} onPress={() => onPick(skill)} />
      ))}
    </ChipRow>
  );
}
