export { ItemScreen as default } from '@/components/inventory/ItemScreen';
