import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Barcode } from './lookup.type';
import type { Product, ProductKind } from './product.type';
import type { LabelResult } from './userData.type';

/** With `scannedAt`, opening the product is a scan and counts against the daily limit. */
export interface ProductRequest {
  barcode: Barcode;
  scannedAt?: string;
}

export type ScanRoutes = { Scan: undefined };
export type HistoryRoutes = { History: undefined; Summary: undefined };
export type CollectionRoutes = {
  Collections: undefined;
  CollectionDetail: { collectionId: string };
};
export type ProfileRoutes = {
  Profile: undefined;
  Member: { memberId: string };
  About: undefined;
};

export type TabRoutes = {
  ScanTab: NavigatorScreenParams<ScanRoutes> | undefined;
  HistoryTab: NavigatorScreenParams<HistoryRoutes> | undefined;
  CollectionsTab: NavigatorScreenParams<CollectionRoutes> | undefined;
  ProfileTab: NavigatorScreenParams<ProfileRoutes> | undefined;
};

/** Screens that several tabs open cover the tab bar, so they belong to the root stack. */
export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Product: ProductRequest;
  ComparisonPicker: { first: Product };
  Comparison: { first: Product; second: ProductRequest };
  /** `kind` is the product's known kind, if it has one. */
  LabelCapture: { code: string; kind?: ProductKind };
  LabelText: LabelResult;
  /** Sign-in leads to Scan, or back to Label capture with `isForLabel`. */
  SignIn: { isForLabel: boolean } | undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;
export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;
