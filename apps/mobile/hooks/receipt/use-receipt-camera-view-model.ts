import { StackActions, useNavigation } from '@react-navigation/native';
import {
  readReceiptContract,
  type PhotoFailure,
  type PhotoRequest,
  type ReceiptReading,
} from '@tallypaw/domain/recognition/recognition-contracts';
import type { CategorySuggester } from '@tallypaw/domain/suggestion/category-suggester';
import { useState } from 'react';

import { useProfile, useToday } from '@/hooks/account/use-account';
import { useCategorySuggester } from '@/hooks/suggestion/use-category-suggester';
import { useServices } from '@/hooks/use-services';

interface ReceiptCameraViewModel {
  reading: ReceiptReading | null;
  /** Created here so that the user's history has loaded by the time the photo is read. */
  suggestCategory: CategorySuggester;
  readPhoto: (request: PhotoRequest) => Promise<ReceiptReading | PhotoFailure>;
  setReading: (reading: ReceiptReading | null) => void;
  enterByHand: () => void;
}

export function useReceiptCameraViewModel(): ReceiptCameraViewModel {
  const navigation = useNavigation();
  const { functions } = useServices();
  const { defaultCurrency } = useProfile();
  const today = useToday();
  const suggestCategory = useCategorySuggester();
  const [reading, setReading] = useState<ReceiptReading | null>(null);

  return {
    reading,
    suggestCategory,
    readPhoto: (request) =>
      functions.call(readReceiptContract, { ...request, defaultCurrency, today }),
    setReading,
    enterByHand: () => navigation.dispatch(StackActions.popTo('Log')),
  };
}
