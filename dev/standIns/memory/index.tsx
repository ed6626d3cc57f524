import React from 'react';
import {View} from 'react-native';

import type {
  ChangeEvent,
  DatePickerProps,
  DeviceServices,
  HapticEffect,
  LiveUpdateOptions,
  TemporaryPhoto,
  PickedDocument,
  TextDocument,
} from '../../../src/services/types';
import {createMemoryCamera} from './camera';
import {createMemoryPhotoFiles, createMemoryStorage} from './storage';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function createMemoryNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  const network = {
    isOnline: true,
    setOnline(isOnline: boolean) {
      network.isOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
    subscribe(listener: (isOnline: boolean) => void) {
      listener(network.isOnline);
      return addListener(listeners, listener);
    },
  };
  return network;
}

function createMemoryLiveUpdates() {
  const subscribers = new Set<LiveUpdateOptions>();
  return {
    subscribe: (options: LiveUpdateOptions) =>
      addListener(subscribers, options),
    emitConnect: () => subscribers.forEach(({onConnect}) => onConnect()),
    emitChange: (event: ChangeEvent) =>
      subscribers.forEach(({onChange}) => onChange(event)),
  };
}

function createMemoryLinks() {
  const listeners = new Set<(url: string) => void>();
  const links = {
    openedUrls: [] as string[],
    settingsOpenCount: 0,
    initialUrl: null as string | null,
    async openUrl(url: string) {
      links.openedUrls.push(url);
    },
    async openAppSettings() {
      links.settingsOpenCount += 1;
    },
    getInitialUrl: async (): Promise<string | null> => links.initialUrl,
    subscribe: (listener: (url: string) => void) =>
      addListener(listeners, listener),
    emitUrl: (url: string) => listeners.forEach(listener => listener(url)),
  };
  return links;
}

function createMemoryDocuments() {
  const documents = {
    sharedDocuments: [] as TextDocument[],
    documentToPick: null as PickedDocument | null,
    async shareCsv(document: TextDocument) {
      documents.sharedDocuments.push(document);
      return true;
    },
    async deleteSharedFile() {
      documents.sharedDocuments.length = 0;
    },
    pickTextDocument: async (): Promise<PickedDocument | null> =>
      documents.documentToPick,
  };
  return documents;
}

function createMemoryPhotoPicker() {
  const photoPicker = {
    photosToPick: [] as TemporaryPhoto[],
    pickPhotos: async (maxCount: number): Promise<TemporaryPhoto[]> =>
      photoPicker.photosToPick.slice(0, maxCount),
  };
  return photoPicker;
}

function createMemoryHaptics() {
  const effects: HapticEffect[] = [];
  return {
    effects,
    trigger(effect: HapticEffect) {
      effects.push(effect);
    },
  };
}

/** Choose a date with `fireEvent(getByTestId('date-picker'), 'confirm', date)`. */
function DatePicker({isVisible}: DatePickerProps) {
  return isVisible ? <View testID="date-picker" /> : null;
}

/** Device services for Jest, each with fields that a test can set or inspect. */
export function createMemoryServices() {
  return {
    camera: createMemoryCamera(),
    photoPicker: createMemoryPhotoPicker(),
    photoFiles: createMemoryPhotoFiles(),
    storage: createMemoryStorage(),
    network: createMemoryNetwork(),
    liveUpdates: createMemoryLiveUpdates(),
    haptics: createMemoryHaptics(),
    links: createMemoryLinks(),
    documents: createMemoryDocuments(),
    DatePicker,
  } satisfies DeviceServices;
}

export type MemoryServices = ReturnType<typeof createMemoryServices>;
