import {
  parseCharge,
  parsePostalCodeSetting,
  parsePromoteRateSetting,
  parseThreshold,
} from '../../src/screens/settings/settingRules';

it.each([
  ['12', 1200],
  ['12.5', 1250],
  ['12,5', 1250],
  ['$100.00', 10_000],
  ['0', 0],
])('reads the charge %s as %i cents', (text, groundChargeCents) => {
  expect(parseCharge('groundChargeCents', text)).toEqual({
    update: {groundChargeCents},
  });
});

it.each(['', '-1', 'free', '$1,200.00'])('rejects the charge "%s"', text => {
  expect(parseCharge('groundChargeCents', text)).toHaveProperty('error');
});

it('accepts a threshold at the envelope cap', () => {
  expect(parseThreshold('20')).toEqual({
    update: {envelopeThresholdCents: 2000},
  });
});

it('rejects a threshold above the envelope cap', () => {
  expect(parseThreshold('20.01')).toHaveProperty('error');
});

it.each(['', '1.9', '15.1'])('rejects the promote rate "%s"', text => {
  expect(parsePromoteRateSetting(text)).toHaveProperty('error');
});

it('accepts a ZIP+4 code', () => {
  expect(parsePostalCodeSetting(' 10001-1234')).toEqual({
    update: {postalCode: '10001-1234'},
  });
});
