export { EvaluateScreen as default } from '@/components/evaluation/evaluate-screen';
