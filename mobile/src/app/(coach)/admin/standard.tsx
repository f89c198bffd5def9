export { StandardEditorScreen as default } from '@/components/standard/editor-screen';
