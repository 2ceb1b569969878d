import { KeyboardAvoidingView } from 'react-native';

/** Shrinks its content for the keyboard. Its parent must start at the top of the display. */
export const AboveKeyboard = (props) => <KeyboardAvoidingView behavior="padding" {...props} />;
