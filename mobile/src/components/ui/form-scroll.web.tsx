/** A browser keeps the field being typed in above the keyboard by itself. */
export { ScrollView as FormScroll } from 'react-native';
