export { ImportScreen as default } from '@/components/admin/import-screen';
