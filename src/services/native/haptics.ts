import {trigger, type HapticFeedbackTypes} from 'react-native-haptic-feedback';

import type {HapticEffect, HapticsService} from '../types';

const FEEDBACK_BY_EFFECT: Record<
  HapticEffect,
  keyof typeof HapticFeedbackTypes
> = {
  shutter: 'impactLight',
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export const haptics: HapticsService = {
  trigger: effect => trigger(FEEDBACK_BY_EFFECT[effect]),
};
