import { useMutation } from '@tanstack/react-query';
import { shareText } from '@/services/device/shareText';

export const useShareText = () => useMutation({ mutationFn: shareText });
