// STARTER
export function ShareButton(_: { answerId: string }) {
  return null;
}
