import cases from '../../server/tests/cards/draft_rule_cases.json';
import {listSearchTerms} from '../../src/screens/card/searchTerms';
import {
  buildTitle,
  chooseShippingMethod,
  type ShippingFields,
  type TitleFields,
} from '../../src/utils/draftRules';
import {buildCard} from '../support/factories';

describe('buildTitle', () => {
  it.each(cases.titles)('$name', ({card, expected}) => {
    expect(buildTitle(card as TitleFields)).toBe(expected);
  });
});

describe('chooseShippingMethod', () => {
  it.each(cases.shipping)('$name', ({card, thresholdCents, expected}) => {
    expect(chooseShippingMethod(card as ShippingFields, thresholdCents)).toBe(
      expected,
    );
  });
});

describe('listSearchTerms', () => {
  it('offers each term that applies', () => {
    const card = buildCard({
      isRookie: true,
      team: 'Pilots',
      printRun: 99,
      gradingCompany: 'PSA',
      gradeValue: 9,
    });

    expect(listSearchTerms(card)).toEqual(['RC', 'Pilots', '/99', 'PSA 9']);
  });

  it('omits a term that is already a word of the title', () => {
    expect(
      listSearchTerms(buildCard({isRookie: true, title: 'Vargas rc'})),
    ).toEqual([]);
  });

  it('offers a term that is only part of another word', () => {
    const card = buildCard({isRookie: true, title: 'Marcus Ellery'});

    expect(listSearchTerms(card)).toEqual(['RC']);
  });

  it('omits a term that would exceed 80 characters', () => {
    const card = buildCard({
      isRookie: true,
      team: 'Pilots',
      title: 'x'.repeat(77),
    });

    expect(listSearchTerms(card)).toEqual(['RC']);
  });
});
