export { ScaleScreen as default } from '@/components/scale/ScaleScreen';
