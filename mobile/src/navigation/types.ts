import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountParamList } from './groups/account';
import type { AddressParamList } from './groups/address';
import type { AuthParamList } from './groups/auth';
import type { BookingParamList } from './groups/booking';
import type { ComplaintsParamList } from './groups/complaints';
import type { CourierParamList } from './groups/courier';
import type { MessagingParamList } from './groups/messaging';
import type { OperatorParamList } from './groups/operator';
import type { OrdersParamList } from './groups/orders';
import type { PartnerParamList } from './groups/partner';
import type { PhotosParamList } from './groups/photos';
import type { WalletParamList } from './groups/wallet';

export type TabName =
  | 'Home'
  | 'Orders'
  | 'Wallet'
  | 'Incoming'
  | 'Board'
  | 'Earnings'
  | 'Shop'
  | 'Jobs'
  | 'ActiveJobs'
  | 'Queue'
  | 'OrderSearch'
  | 'People'
  | 'Reports'
  | 'Profile';

export type TabParamList = Record<TabName, undefined>;

export type AppParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AccountParamList &
  AddressParamList &
  AuthParamList &
  BookingParamList &
  ComplaintsParamList &
  CourierParamList &
  MessagingParamList &
  OperatorParamList &
  OrdersParamList &
  PartnerParamList &
  PhotosParamList &
  WalletParamList;

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<AppParamList, Name>;

type ScreenDefinition<Props> = {
  component: ComponentType<Props>;
  /** The link path after `lipat://`. Parameters that it does not name come from the query string. */
  path?: string;
  /** Converts link parameters that are not strings. */
  parse?: Record<string, (value: string) => unknown>;
  /** The link paths of a nested navigator, by route name. */
  screens?: Record<string, string>;
  options?: NativeStackNavigationOptions;
};

/** Stack screens by route name. A navigator opens on its first entry. */
export type ScreenGroup = { [Name in keyof AppParamList]?: ScreenDefinition<ScreenProps<Name>> };

/** A role's tabs, and the stack screens that open above them. */
export type RoleNavigation = { tabs: ScreenDefinition<ScreenProps<'Tabs'>>; screens: ScreenGroup };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation().
    interface RootParamList extends AppParamList {}
  }
}
