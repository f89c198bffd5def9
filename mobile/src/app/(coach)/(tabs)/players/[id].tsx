import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProfileScreen } from '@/components/players/profile-screen';

export default function ProfileRoute(): ReactElement {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return <ProfileScreen key={id} playerId={id} tab={tab} />;
}
