// STARTER
export function SkillScreen() {
  return null;
}
