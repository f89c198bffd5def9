export { PublishedEvaluationScreen as default } from '@/components/pathway/published-evaluation-screen';
