import {act, fireEvent, screen} from '@testing-library/react-native';
import React, {useState} from 'react';
import {Button, Text} from '../../src/components';
import {useCardActions} from '../../src/hooks/useCardActions';
import {useUnsentWork} from '../../src/hooks/useUnsentWork';
import {renderWithProviders} from '../support';

function CrashingScreen() {
  const {editCard} = useCardActions();
  const [hasCrashed, setHasCrashed] = useState(false);
  const {cardCount} = useUnsentWork();
  if (hasCrashed) {
    throw new Error('Render failed');
  }
  return (
    <>
      <Text>{`${cardCount} unsent`}</Text>
      <Button label="Edit" onPress={() => editCard('card-1', {year: 2020})} />
      <Button label="Crash" onPress={() => setHasCrashed(true)} />
    </>
  );
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', {name})));
}

afterEach(() => jest.restoreAllMocks());

it('keeps the outbox when a screen crashes and restarts', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const {setOnline} = await renderWithProviders(<CrashingScreen />);
  await setOnline(false);
  await pressButton('Edit');
  await pressButton('Crash');

  await pressButton('Restart Flipstack');

  expect(screen.getByText('1 unsent')).toBeVisible();
});
