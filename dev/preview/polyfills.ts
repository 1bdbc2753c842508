import { TextInput } from 'react-native';

// The sheet's text input calls this on blur, and react-native-web has only the older method.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
