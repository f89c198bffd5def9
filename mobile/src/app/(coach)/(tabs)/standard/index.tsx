export { StandardScreen as default } from '@/components/standard/standard-screen';
