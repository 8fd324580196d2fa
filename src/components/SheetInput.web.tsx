// The sheet's own input throws in browsers.
export { TextInput as SheetInput } from 'react-native';
