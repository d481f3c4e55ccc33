import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { AppParamList } from './types.ts';

export const Stack = createNativeStackNavigator<AppParamList>();
