import { router } from 'expo-router';
import { t } from 'i18next';
import { useShoppingList } from '@/hooks/queries/stock';
import { Button } from '../ui/Button';

export const openShopping = () => router.push('/shopping');

/** Says how many items there are to buy. */
export function ShoppingButton() {
  const count = useShoppingList().lines?.length;
  return (
    <Button
      icon="cart-outline"
      label={count ? t('shopping.toBuy', { count }) : t('shopping.short')}
      onPress={openShopping}
    />
  );
}
