export { RecipesScreen as default } from '@/components/recipes/RecipesScreen';
