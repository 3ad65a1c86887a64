// Browsers resize the page for the keyboard themselves, and the phone's library would bring Reanimated along.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';

export const useKeyboardHeight = () => 0;
