/** Text wraps over several lines, and the return key sends it. In a browser, Shift and Enter start a new line. */
export function sendOnEnter(send: () => void) {
  return {
    multiline: true,
    enterKeyHint: 'send',
    submitBehavior: 'blurAndSubmit',
    blurOnSubmit: true, // The same, in react-native-web's words
    onSubmitEditing: send,
  } as const;
}
