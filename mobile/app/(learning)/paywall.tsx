export { PaywallScreen as default } from '@/domains/billing/PaywallScreen';
