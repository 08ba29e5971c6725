/* eslint-disable @typescript-eslint/no-require-imports */

// Metro evaluates every imported library at launch.
// Few sessions use these, so each is required at its first use.

export const loadPrint = (): typeof import('expo-print') => require('expo-print');

export const loadViewShot = (): typeof import('react-native-view-shot') => require('react-native-view-shot');

export const loadDocumentPicker = (): typeof import('expo-document-picker') =>
  require('expo-document-picker');

export const loadImagePicker = (): typeof import('expo-image-picker') => require('expo-image-picker');

export const loadImageManipulator = (): typeof import('expo-image-manipulator') =>
  require('expo-image-manipulator');
