export { SquadGridScreen as default } from '@/components/players/squad-grid-screen';
