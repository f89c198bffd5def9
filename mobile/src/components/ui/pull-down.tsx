export { RefreshControl as PullDown } from 'react-native';
