import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { DeadlinesParams } from '@/screens/deadlines/DeadlinesScreen';
import type { EquipmentParams } from '@/screens/equipment/EquipmentScreen';

import type { AuthParamList } from './routes/auth';
import type { BatchParamList } from './routes/batch';
import type { BulkParamList } from './routes/bulk';
import type { ComplianceParamList } from './routes/compliance';
import type { ExportParamList } from './routes/export';
import type { HandoverParamList } from './routes/handover';
import type { HelpParamList } from './routes/help';
import type { InspectionParamList } from './routes/inspection';
import type { ItemsParamList } from './routes/items';
import type { KitsParamList } from './routes/kits';
import type { MembersParamList } from './routes/members';
import type { OrganizationParamList } from './routes/organization';
import type { SafetyParamList } from './routes/safety';
import type { ScanParamList } from './routes/scan';
import type { SettingsParamList } from './routes/settings';
import type { SyncParamList } from './routes/sync';
import type { SystemsParamList } from './routes/systems';
import type { TransferParamList } from './routes/transfer';
import type { WorkersParamList } from './routes/workers';
import type { WorkwearParamList } from './routes/workwear';

export type TabParamList = {
  Home: undefined;
  Equipment: EquipmentParams;
  Deadlines: DeadlinesParams;
  More: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  BatchParamList &
  BulkParamList &
  ComplianceParamList &
  ExportParamList &
  HandoverParamList &
  HelpParamList &
  InspectionParamList &
  ItemsParamList &
  KitsParamList &
  MembersParamList &
  OrganizationParamList &
  SafetyParamList &
  ScanParamList &
  SettingsParamList &
  SyncParamList &
  SystemsParamList &
  TransferParamList &
  WorkersParamList &
  WorkwearParamList;

export type RootNavigation = NativeStackNavigationProp<RootParamList>;

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;
