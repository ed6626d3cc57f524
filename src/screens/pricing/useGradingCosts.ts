import {useEffect, useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';

import {getErrorMessage} from '../../api/errors';
import {api} from '../../api/tags';
import type {User} from '../../api/types';
import {useSnackbar} from '../../components';
import {formatMoney, formatMoneyInput, parseMoney} from '../../utils/money';

const TYPING_DELAY_MS = 400;
const MAX_COST_CENTS = 1_000_000;
const COST_ERROR = `Enter up to ${formatMoney(MAX_COST_CENTS)}.`;

export type GradingCosts = Pick<
  User,
  'gradingFeeCents' | 'gradingShippingCents'
>;

function parseCost(text: string): number | null {
  const cents = text.trim() === '' ? 0 : parseMoney(text);
  return cents !== null && cents <= MAX_COST_CENTS ? cents : null;
}

/** The two cost fields. Valid amounts are remembered on the seller's account. */
export function useGradingCosts(savedCosts: GradingCosts | undefined) {
  const showSnackbar = useSnackbar();
  const [updateMe] = api.useUpdateMeMutation();
  const [texts, setTexts] = useState<{[Name in keyof GradingCosts]?: string}>();
  const [typedCosts, setTypedCosts] = useState<Partial<GradingCosts>>({});

  const applyTexts = useDebouncedCallback(
    (latestTexts: NonNullable<typeof texts>) => {
      const userUpdate = Object.fromEntries(
        Object.entries(latestTexts).flatMap(([name, text]) => {
          const cents = parseCost(text);
          return cents === null ? [] : [[name, cents]];
        }),
      );
      setTypedCosts(previous => ({...previous, ...userUpdate}));
      updateMe({userUpdate})
        .unwrap()
        .catch(error =>
          showSnackbar({
            message: `Your costs weren’t saved. ${getErrorMessage(error)}`,
          }),
        );
    },
    TYPING_DELAY_MS,
  );
  useEffect(() => () => applyTexts.flush(), [applyTexts]);

  function getFieldProps(name: keyof GradingCosts) {
    const value = texts?.[name] ?? formatMoneyInput(savedCosts?.[name]);
    return {
      value,
      error: parseCost(value) === null ? COST_ERROR : undefined,
      onChangeText(text: string) {
        const nextTexts = {...texts, [name]: text};
        setTexts(nextTexts);
        applyTexts(nextTexts);
      },
    };
  }

  const costs = savedCosts && {
    gradingFeeCents: savedCosts.gradingFeeCents,
    gradingShippingCents: savedCosts.gradingShippingCents,
    ...typedCosts,
  };
  return {costs, getFieldProps};
}
