export { PlanScreen as default } from '../src/features/paywall/PlanScreen';
