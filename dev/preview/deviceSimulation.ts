import {Dimensions} from 'react-native';

export interface DeviceSimulation {
  /** The system text size; 2 is 200%. */
  fontScale: number;
  /** Safe-area insets in points. */
  topInset: number;
  bottomInset: number;
}

declare global {
  interface Window {
    simulateDevice?: (changes: Partial<DeviceSimulation>) => void;
  }
}

/** Defines `window.simulateDevice`; preview.css reads the properties it sets. */
export function installDeviceSimulation(): void {
  let simulation: DeviceSimulation = {
    fontScale: 1,
    topInset: 0,
    bottomInset: 0,
  };

  // react-native-web reports a fontScale of 1. This listener is registered
  // before the app's, so useWindowDimensions receives the simulated value.
  Dimensions.addEventListener('change', ({window: windowSize}) => {
    windowSize.fontScale = simulation.fontScale;
  });

  window.simulateDevice = changes => {
    simulation = {...simulation, ...changes};
    const {style} = document.documentElement;
    style.setProperty('--font-scale', String(simulation.fontScale));
    style.setProperty('--top-inset', `${simulation.topInset}px`);
    style.setProperty('--bottom-inset', `${simulation.bottomInset}px`);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
