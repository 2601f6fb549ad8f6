import type {NativeSyntheticEvent} from 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** React Native has this prop, but only its opt-in strict types list it. */
    onKeyDown?(event: NativeSyntheticEvent<{key: string}>): void;
  }
}
