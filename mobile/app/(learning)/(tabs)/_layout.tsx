export { MainTabs as default } from '@/domains/shell/MainTabs';
