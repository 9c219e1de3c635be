import { Share } from 'react-native';

export type Shared = 'handedOver' | 'dismissed' | 'copied';

/** Android reports `handedOver` even where she backs out of the share sheet. */
export async function shareText(message: string): Promise<Shared> {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? 'dismissed' : 'handedOver';
}
