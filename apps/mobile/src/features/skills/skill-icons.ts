import type { SkillName } from '@visual-ai-answer/contract';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import List from 'lucide-react-native/icons/list';
import PenLine from 'lucide-react-native/icons/pen-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import type { Glyph } from '../../ui';

const icons: Partial<Record<SkillName, Glyph>> = {
  rephrase: RefreshCw,
  summarize: List,
  translate: Languages,
  explain: GraduationCap,
  proofread: SpellCheck,
  brainstorm: Lightbulb,
};

export const iconOf = (skill: SkillName): Glyph => icons[skill] ?? PenLine;
