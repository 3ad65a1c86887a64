// STARTER: to be replaced by its owner
export function tripWriter(_parts: object) {
  return { write: async () => ({ status: 'incomplete' as const }) };
}
