import { t } from 'i18next';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { unservedGuests } from '@/domain/quote';
import { useFormat } from '@/hooks/useFormat';
import { useShareText } from '@/hooks/useShareText';
import { causeOf } from '../../form/failure';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/Toast';
import { useQuote, type OrderFormProps } from './QuoteContext';
import { quoteText } from './quoteText';

function QuoteSheet({ customer, onClose }: { customer: string; onClose: () => void }) {
  const quote = useQuote();
  const text = quoteText(customer, quote, quote.circumstances.catalog.recipes, useFormat());
  const unserved = unservedGuests(quote);
  const { mutate, isPending, error } = useShareText();

  // This sheet stays open meanwhile: iOS drops a share sheet that opens as a modal closes.
  const share = () =>
    isPending ||
    mutate(text, {
      onSuccess(outcome) {
        if (outcome !== 'dismissed') onClose();
        if (outcome === 'copied') toast.success(t('quote.copied'));
      },
    });

  return (
    <Sheet title={t('quote.previewTitle')} onClose={onClose}>
      <ScrollView tabIndex={0} style={layout.card} contentContainerStyle={layout.cell}>
        <Text selectable testID="quote-text">
          {text}
        </Text>
      </ScrollView>
      {unserved > 0 && <Notice meaning="low" text={t('quote.unserved', { count: unserved })} />}
      {error && (
        <Notice role="alert" meaning="bad" text={t('quote.failed', { cause: causeOf(error) })} />
      )}
      <Button variant="primary" icon="share-outline" label={t('quote.send')} onPress={share} />
      <Button label={t('action.close')} onPress={onClose} />
    </Sheet>
  );
}

export function ShareQuote({ form }: OrderFormProps) {
  const [customer, setCustomer] = useState<string | null>(null);

  const open = form.handleSubmit(
    ({ draft }) => {
      if (draft.salePrice !== null) return setCustomer(draft.customerLabel);
      form.setFocus('salePrice');
      toast.error(t('quote.needsPrice'));
    },
    () => toast.error(t('editor.checkFields')),
  );

  return (
    <>
      <Button
        icon="share-outline"
        label={t('quote.share')}
        onPress={() => open()}
        style={layout.grow}
      />
      {customer !== null && <QuoteSheet customer={customer} onClose={() => setCustomer(null)} />}
    </>
  );
}
