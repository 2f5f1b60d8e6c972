export interface License {
  name: string;
  credit: string;
}

export const ASSET_LICENSES: License[] = [
  {name: 'Solar icons', credit: 'By 480 Design. Creative Commons Attribution 4.0 (CC BY 4.0).'},
  {name: 'Inter', credit: 'By The Inter Project Authors. SIL Open Font License 1.1.'},
];

/** The packages that the app depends on directly, by SPDX license id. */
export const PACKAGES_BY_LICENSE = {
  MIT: [
    '@dr.pogodin/react-native-fs',
    '@exodus/bytes',
    '@react-native-community/netinfo',
    '@react-native-community/slider',
    '@react-native-documents/picker',
    '@react-navigation/bottom-tabs',
    '@react-navigation/native',
    '@react-navigation/native-stack',
    '@sayem314/react-native-keep-awake',
    '@shopify/flash-list',
    '@solar-icons/react-native',
    '@tanstack/react-query',
    'buffer',
    'iconv-lite',
    'react',
    'react-error-boundary',
    'react-native',
    'react-native-actions-sheet',
    'react-native-gesture-handler',
    'react-native-reanimated',
    'react-native-safe-area-context',
    'react-native-screens',
    'react-native-share',
    'react-native-svg',
    'react-native-worklets',
    'string_decoder',
    'zod',
    'zustand',
  ],
  'BSD-2-Clause': ['entities'],
  '0BSD': ['jschardet'],
};
