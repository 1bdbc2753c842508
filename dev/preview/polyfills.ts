import { BackHandler, TextInput } from 'react-native';

// The sheet's text input calls this on blur, and react-native-web has only the older method.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

// On the web, the sheet resolves an input's node handle through this method and warns if it is missing.
for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
  Object.assign(prototype, {
    getScrollableNode(this: HTMLElement): HTMLElement {
      return this;
    },
  });
}

// A browser has no hardware Back button, and react-native-web logs an error for each subscription.
BackHandler.addEventListener = () => ({ remove: () => undefined });
