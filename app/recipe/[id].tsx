export { RecipeScreen as default } from '@/components/recipes/RecipeScreen';
