import { byParent } from './catalog';
import type {
  FullRecipe,
  OrderCake,
  OrderLines,
  OrderMaterial,
  Recipe,
  RecipeLine,
} from './records';

export function withIngredients(recipes: Recipe[], lines: RecipeLine[]): FullRecipe[] {
  const linesOf = byParent(lines, (line) => line.recipeId);
  return recipes.map((recipe) => ({
    ...recipe,
    lines: linesOf(recipe.id).map(({ itemId, qty, unit }) => ({ itemId, qty, unit })),
  }));
}

export function linesByOrder(cakes: OrderCake[], materials: OrderMaterial[]) {
  const cakesOf = byParent(cakes, (cake) => cake.orderId);
  const materialsOf = byParent(materials, (material) => material.orderId);
  return (orderId: string): OrderLines => ({
    cakes: cakesOf(orderId).map(({ recipeId, factor, size }) => ({ recipeId, factor, size })),
    materials: materialsOf(orderId).map(({ itemId, qty }) => ({ itemId, qty })),
  });
}
