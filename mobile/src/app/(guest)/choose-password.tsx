export { ChoosePasswordScreen as default } from '@/components/account/choose-password-screen';
