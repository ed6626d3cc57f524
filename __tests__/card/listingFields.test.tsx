import {screen} from '@testing-library/react-native';
import {buildCard, installFakeTimers} from '../support';
import {pressControl, renderCardDetail, typeText} from './renderCardDetail';

installFakeTimers();

describe('title', () => {
  it('drops the condition word first for a long parallel name', async () => {
    await renderCardDetail(buildCard());
    await pressControl('Edit details');

    await typeText('Parallel', 'Black and White Mini Diamond Refractor');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      '2023 Apex Chrome Mateo Vargas Black and White Mini Diamond Refractor #27',
    );
  });

  it('keeps an edited title when a detail changes', async () => {
    await renderCardDetail(buildCard());
    await typeText('Title', 'My own title');
    await pressControl('Edit details');

    await typeText('Player', 'Derek Sato');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My own title');
  });

  it('returns to the formula on Reset title', async () => {
    const card = buildCard();
    await renderCardDetail({...card, title: 'Mine', isTitleCustom: true});

    await pressControl('Reset title');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(card.title);
  });

  it('appends a search term with one tap', async () => {
    const card = buildCard({isRookie: true});
    await renderCardDetail(card);

    await pressControl('Add RC to the title');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      `${card.title} RC`,
    );
  });
});

describe('shipping', () => {
  it('is envelope at $12.00, then ground at $45.00', async () => {
    await renderCardDetail(buildCard());

    await typeText('Price', '12.00');
    expect(screen.getByLabelText(/^Shipping, Envelope/)).toBeVisible();

    await typeText('Price', '45.00');
    expect(screen.getByLabelText(/^Shipping, Ground/)).toBeVisible();
  });

  it('keeps an override to ground below the threshold', async () => {
    await renderCardDetail(buildCard());
    await pressControl(/^Shipping/);
    await pressControl(/Ground/, 'radio');

    await typeText('Price', '5');

    expect(screen.getByLabelText(/^Shipping, Ground/)).toBeVisible();
  });

  it('refuses the envelope at its cap, with the reason', async () => {
    await renderCardDetail(buildCard());
    await typeText('Price', '20');

    await pressControl(/^Shipping/);

    expect(
      screen.getByRole('radio', {name: /only for cards under \$20/}),
    ).toBeDisabled();
  });
});

describe('auction', () => {
  it('suggests the starting bid', async () => {
    await renderCardDetail(buildCard());

    await pressControl('Auction', 'radio');

    expect(screen.getByLabelText('Starting bid')).toHaveDisplayValue('12.99');
  });

  it('cannot be promoted', async () => {
    await renderCardDetail(buildCard({promote: true}));

    await pressControl('Auction', 'radio');

    expect(
      screen.getByRole('switch', {name: 'Promote', checked: false}),
    ).toBeDisabled();
  });
});
