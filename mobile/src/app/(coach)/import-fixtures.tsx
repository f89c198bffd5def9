export { FixtureImportScreen as default } from '@/components/fixtures/fixture-import-screen';
