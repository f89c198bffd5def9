export { NewRoundScreen as default } from '@/components/evaluation/new-round-screen';
