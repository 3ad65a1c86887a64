// STARTER
export function BookmarkButton(_: { answerId: string }) {
  return null;
}
