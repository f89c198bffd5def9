export { SetUpScreen as default } from '@/components/account/set-up-screen';
