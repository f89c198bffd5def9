export { PlayersScreen as default } from '@/components/players/players-screen';
