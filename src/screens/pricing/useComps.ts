import type {CompGrade} from '../../api/generated';
import {api} from '../../api/tags';
import {getLoadState, useCachedCard} from '../../hooks/useCards';
import {useAppDispatch} from '../../store/hooks';

export function useComps(cardId: string) {
  const card = useCachedCard(cardId);
  // The server answers 404 until the card's upload has created it.
  const query = api.useGetCompsQuery({cardId}, {skip: card?.isLocalOnly});
  const comps = query.currentData;
  return {
    ...getLoadState(query, comps !== undefined),
    comps,
    /** True from a correction of the card until it is priced again. */
    isOutdated: card?.compsStatus === 'pending',
  };
}

/** Returns a function that counts a sale as `grade`, or drops it for null. */
export function useCompChoice(cardId: string) {
  const dispatch = useAppDispatch();
  const [saveCompChoice] = api.useSaveCompChoiceMutation();
  return async (saleId: string, grade: CompGrade | null) => {
    const comps = await saveCompChoice({
      saleId,
      compChoiceUpdate: {cardId, grade},
    }).unwrap();
    await dispatch(api.util.upsertQueryData('getComps', {cardId}, comps));
  };
}
