import {Dimensions} from 'react-native';

export const PHONE_PORTRAIT = {width: 390, height: 844};
export const TABLET_LANDSCAPE = {width: 1180, height: 820};

export function setWindowSize(size) {
  const metrics = {scale: 2, fontScale: 1, ...size};
  Dimensions.set({window: metrics, screen: metrics});
}
