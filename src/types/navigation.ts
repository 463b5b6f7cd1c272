import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParams } from './routes/accounts';
import type { CarParams } from './routes/cars';
import type { ChatParams } from './routes/chat';
import type { DrivingParams } from './routes/driving';
import type { HomeParams } from './routes/home';
import type { RentalParams } from './routes/rentals';
import type { RidingParams } from './routes/riding';
import type { SafetyParams } from './routes/safety';
import type { WalletParams } from './routes/wallet';

export type TabParams = { Home: undefined; Chat: undefined; Wallet: undefined; Profile: undefined };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SessionLoading: undefined;
} & AccountParams &
  CarParams &
  ChatParams &
  DrivingParams &
  HomeParams &
  RentalParams &
  RidingParams &
  SafetyParams &
  WalletParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
