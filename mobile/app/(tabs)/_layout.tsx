export { MainTabs as default } from '../../src/components/frame/MainTabs';
