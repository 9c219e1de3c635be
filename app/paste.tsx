export { PasteScreen as default } from '@/components/recipes/paste/PasteScreen';
