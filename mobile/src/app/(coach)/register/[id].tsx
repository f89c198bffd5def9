export { RegisterScreen as default } from '@/components/register/register-screen';
