import { byParent } from './catalog';
import type {
  FullRecipe,
  OrderCake,
  OrderLines,
  OrderMaterial,
  Recipe,
  RecipeLine,
} from './records';

export function withIngredients(recipes: Recipe[], lines: Omit<RecipeLine, 'id'>[]): FullRecipe[] {
  const linesOf = byParent(lines, (line) => line.recipeId);
  return recipes.map((recipe) => ({
    ...recipe,
    lines: linesOf(recipe.id).map(({ itemId, qty, unit, measure }) => ({
      itemId,
      qty,
      unit,
      measure,
    })),
  }));
}

export function linesByOrder(cakes: OrderCake[], materials: OrderMaterial[]) {
  const cakesOf = byParent(cakes, (cake) => cake.orderId);
  const materialsOf = byParent(materials, (material) => material.orderId);
  return (orderId: string): OrderLines => ({
    cakes: cakesOf(orderId).map(({ orderId: _, ...line }) => line),
    materials: materialsOf(orderId).map(({ orderId: _, ...line }) => line),
  });
}
