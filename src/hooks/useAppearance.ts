import {appearanceChanged} from '../store/appearanceSlice';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import type {Appearance} from '../theme';

export function useAppearance() {
  const dispatch = useAppDispatch();
  return {
    appearance: useAppSelector(state => state.appearance.preference),
    setAppearance: (appearance: Appearance) =>
      dispatch(appearanceChanged(appearance)),
  };
}
