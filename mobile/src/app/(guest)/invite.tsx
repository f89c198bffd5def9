export { InviteScreen as default } from '@/components/account/invite-screen';
