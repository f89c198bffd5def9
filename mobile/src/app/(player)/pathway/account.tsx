export { PlayerAccountScreen as default } from '@/components/pathway/player-account-screen';
