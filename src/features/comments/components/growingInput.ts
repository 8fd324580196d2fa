import type { TextInputProps } from 'react-native';

/** Starts at one line, and grows with its text. */
export const GROWING_INPUT: TextInputProps = { multiline: true, scrollEnabled: true };
