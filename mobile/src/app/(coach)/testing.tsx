export { TestingScreen as default } from '@/components/fitness/testing-screen';
