export { ScrollView as ChatScrollView } from 'react-native';
