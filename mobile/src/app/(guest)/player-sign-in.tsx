export { PlayerSignInScreen as default } from '@/components/pathway/player-sign-in-screen';
