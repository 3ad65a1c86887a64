export const limits = {
  questionChars: 2_000,
  skillChars: 8_000,
  chosenSites: 10,
  blockedSites: 200,
  townChars: 200,
  styleChars: 500,
  tripDays: 14,
  travelers: 9,
  codeDigits: 6,
  codeTries: 5,
  resendSeconds: 30,
} as const;
