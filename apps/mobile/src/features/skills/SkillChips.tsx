// STARTER
export function SkillChips(_: { onPick: (skill: import('@visual-ai-answer/contract').SkillName) => void }) {
  return null;
}
