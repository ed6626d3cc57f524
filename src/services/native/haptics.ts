import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';

import type {HapticEffect, HapticsService} from '../types';

const FEEDBACK_BY_EFFECT: Record<HapticEffect, HapticFeedbackTypes> = {
  shutter: HapticFeedbackTypes.impactLight,
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  error: HapticFeedbackTypes.notificationError,
};

export const haptics: HapticsService = {
  trigger: effect => trigger(FEEDBACK_BY_EFFECT[effect]),
};
