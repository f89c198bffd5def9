import { Platform } from 'react-native';
import { useMe } from '../store/use-me';

export function useCanEditStandard(): boolean {
  return useMe().isAdmin && Platform.OS === 'web';
}
