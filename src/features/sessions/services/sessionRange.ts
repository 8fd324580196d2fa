export { rangeOf } from '@/features/assessment/services/sessionRange';
