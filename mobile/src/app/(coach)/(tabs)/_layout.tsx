export { CoachTabs as default } from '@/components/navigation/coach-tabs';
