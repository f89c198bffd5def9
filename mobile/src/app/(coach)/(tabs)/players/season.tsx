export { TeamSeasonScreen as default } from '@/components/season/team-season-screen';
