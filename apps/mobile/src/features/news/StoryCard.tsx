// STARTER
export function StoryCard(_: { story: import('@visual-ai-answer/contract').NewsStory }) {
  return null;
}
