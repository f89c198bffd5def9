export { PlayerNotificationsScreen as default } from '@/components/pathway/player-notifications-screen';
