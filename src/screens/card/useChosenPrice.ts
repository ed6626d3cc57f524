import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import type {UseFormSetValue} from 'react-hook-form';
import type {RootScreenProps} from '../../navigation/types';
import {formatMoneyInput} from '../../utils/money';
import type {CardFormValues} from './cardForm';

type ScreenProps = RootScreenProps<'CardDetail'>;

/** Moves a price that the Comps screen returned into the form, once. */
export function useChosenPrice(setValue: UseFormSetValue<CardFormValues>) {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const {chosenPriceCents} = useRoute<ScreenProps['route']>().params;
  useEffect(() => {
    if (chosenPriceCents !== undefined) {
      setValue('price', formatMoneyInput(chosenPriceCents), {
        shouldDirty: true,
        shouldValidate: true,
      });
      navigation.setParams({chosenPriceCents: undefined});
    }
  }, [chosenPriceCents, navigation, setValue]);
}
