import {useState} from 'react';

import type {SaleImportRequest} from '../../../api/generated';
import type {PickedDocument} from '../../../services/types';
import {formatIsoDate} from '../../../utils/dates';
import {MAX_PRICE_CENTS} from '../../../utils/draftRules';
import {parseMoney} from '../../../utils/money';

export const MAX_IMPORT_MEGABYTES = 5;

export type SaleContent = SaleImportRequest['content'];

export type SaleInput = {
  kind: SaleContent['kind'];
  pageText: string;
  document: PickedDocument | null;
  /** Null until the seller edits the suggested title. */
  title: string | null;
  priceText: string;
  soldOn: Date;
};

export type SaleInputErrors = {[Name in keyof SaleInput]?: string};

const MAIN_FIELD_BY_KIND = {
  text: 'pageText',
  file: 'document',
  typed: 'title',
} as const;

/** The form behind the three ways to add sales. Switching way keeps the text. */
export function useSaleInput(suggestedTitle: string) {
  const [input, setInput] = useState<SaleInput>(() => ({
    kind: 'text',
    pageText: '',
    document: null,
    title: null,
    priceText: '',
    soldOn: new Date(),
  }));
  const [errors, setErrors] = useState<SaleInputErrors>({});
  const title = input.title ?? suggestedTitle;

  /** Returns the content to send, or shows what is missing and returns null. */
  function validateInput(): SaleContent | null {
    const {kind, pageText, document} = input;
    if (kind === 'text') {
      const isValid = pageText.trim() !== '';
      setErrors(isValid ? {} : {pageText: 'Paste the text of the page first.'});
      return isValid ? {kind, text: pageText} : null;
    }
    if (kind === 'file') {
      setErrors(document ? {} : {document: 'Choose a file first.'});
      return document && {kind, base64: document.base64};
    }
    const soldPriceCents = parseMoney(input.priceText) ?? 0;
    const hasPrice = soldPriceCents > 0 && soldPriceCents <= MAX_PRICE_CENTS;
    const hasTitle = title.trim() !== '';
    setErrors({
      title: hasTitle ? undefined : 'Enter the listing’s title.',
      priceText: hasPrice ? undefined : 'Enter what it sold for.',
    });
    const soldAt = formatIsoDate(input.soldOn);
    return hasTitle && hasPrice ? {kind, title, soldPriceCents, soldAt} : null;
  }

  return {
    input: {...input, title},
    errors,
    hasUnsavedText: Boolean(input.pageText || input.priceText || input.title),
    validateInput,
    /** Shows `message` beside the main field of the chosen way. */
    showError: (message: string) =>
      setErrors({[MAIN_FIELD_BY_KIND[input.kind]]: message}),
    changeInput(changes: Partial<SaleInput>) {
      setInput(previous => ({...previous, ...changes}));
      setErrors({});
    },
  };
}

export type SaleForm = ReturnType<typeof useSaleInput>;
