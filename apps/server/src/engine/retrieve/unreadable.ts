/** The message ends the sentence "It could not be read: …". */
export class Unreadable extends Error {}
