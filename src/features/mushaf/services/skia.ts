import * as skia from '@shopify/react-native-skia';

export type SkiaLibrary = typeof skia;

export const loadSkia = async (): Promise<SkiaLibrary> => skia;
