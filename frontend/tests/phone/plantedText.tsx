import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

// Never rendered: tools/tests/bareText.test.ts must find the marked lines, and only those.
export const planted = (name: string, count: number, names: string[], children: ReactNode) => [
  <View key="literal">Hello</View>, // bare
  <View key="space"> </View>, // bare
  <View key="string">{name}</View>, // bare
  <View key="zero">{count && <View />}</View>, // bare
  <View key="guarded">{count > 0 && name}</View>, // bare
  <View key="choice">{count > 0 ? <View /> : name}</View>, // bare
  <View key="list">{names}</View>, // bare
  <>{count}</>, // bare
  <View key="empty">{name && <View />}</View>,
  <View key="children">{children}</View>,
  <Text key="text">{count > 0 && <>{name}</>}</Text>,
];
