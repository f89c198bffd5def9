export { NewSeasonScreen as default } from '@/components/admin/new-season-screen';
