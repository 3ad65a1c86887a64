export const firebaseFiles: { android?: string; ios?: string };
export const hasFirebase: boolean;
