export { PathwayScreen as default } from '@/components/pathway/pathway-screen';
