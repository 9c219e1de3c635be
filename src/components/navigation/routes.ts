import type { Href } from 'expo-router';
import type { CakeLine } from '@/domain/records';
import { cakeLine } from '@/schemas/records';

/** The id in the address of a record that is not saved yet. */
export const NEW = 'new';

export function readCakeParam(param?: string): CakeLine | undefined {
  try {
    return param ? cakeLine.parse(JSON.parse(param)) : undefined;
  } catch {
    return undefined;
  }
}

export const newOrderWith = (cake: CakeLine): Href => ({
  pathname: '/order/new',
  params: { cake: JSON.stringify(cake) },
});

export const calculatorFor = (cake: CakeLine, ticket?: string): Href => ({
  pathname: '/scale',
  params: { cake: JSON.stringify(cake), ticket },
});
