import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {LocalDate} from '../../shared/datetime/localDate';
import type {CabinetPackEditParams, CabinetParams} from '../cabinet/cabinetRouteParams';
import type {
  DiaryChartParams,
  DiaryEntryParams,
  DiaryImportParams,
  DiaryTargetParams,
} from '../diaries/diaryRouteParams';
import type {
  MedicationPlanReviewParams,
  MedicationPlanRowParams,
} from '../medicationPlans/medicationPlanRouteParams';
import type {MedicationEditParams, RegimenEditParams} from '../medications/medicationRouteParams';
import type {PharmacyDetailParams} from '../pharmacies/pharmacyRouteParams';
import type {
  ProductDetailParams,
  ProductDocumentParams,
  ProductPickerParams,
  ProductVideoParams,
  ScannedPack,
  ScannerParams,
} from '../products/productRouteParams';
import type {
  VaccinationEditParams,
  VaccineInfoParams,
  VaccineListParams,
} from '../vaccinations/vaccinationRouteParams';

export type PharmaciesStackParams = {Pharmacies: undefined; PharmacyDetail: PharmacyDetailParams};

export type MedicinesStackParams = {Medicines: undefined};

/** These screens show the active profile. */
export type HealthStackParams = {
  MyHealth: undefined;
  Today: {date?: LocalDate; scope?: 'profile' | 'family'} | undefined;
  MedicationList: undefined;
  MedicationDetail: {medicationId: string};
  PillBox: undefined;
  Vaccinations: undefined;
  Diaries: undefined;
  DiaryChart: DiaryChartParams;
};

export type NewsStackParams = {News: undefined; NewsArticle: {articleId: string}};

export type MoreStackParams = {
  More: undefined;
  Profiles: undefined;
  AppLockSettings: undefined;
  BackupInformation: undefined;
  About: undefined;
  LegalNotice: undefined;
  Terms: undefined;
  Privacy: undefined;
  DataSources: undefined;
  Licences: undefined;
  LicenceText: {packageName: string};
};

export type TabParams = {
  PharmaciesTab: NavigatorScreenParams<PharmaciesStackParams> | undefined;
  MedicinesTab: NavigatorScreenParams<MedicinesStackParams> | undefined;
  HealthTab: NavigatorScreenParams<HealthStackParams> | undefined;
  NewsTab: NavigatorScreenParams<NewsStackParams> | undefined;
  MoreTab: NavigatorScreenParams<MoreStackParams> | undefined;
};

export type RootStackParams = {
  Onboarding: undefined;
  /** The pharmacy search before the first profile exists. */
  PharmacyFinder: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ProfileEdit: {profileId?: string};
  NotificationSettings: undefined;
  MedicationEdit: MedicationEditParams;
  RegimenEdit: RegimenEditParams;
  Refill: {medicationId: string; pack?: ScannedPack};
  Prescriptions: undefined;
  PracticeEdit: {medicationId: string};
  Cabinet: CabinetParams;
  CabinetScan: undefined;
  CabinetPackEdit: CabinetPackEditParams;
  ProductPicker: ProductPickerParams;
  Scanner: ScannerParams;
  ProductDetail: ProductDetailParams;
  ProductDocument: ProductDocumentParams;
  ProductVideo: ProductVideoParams;
  VaccinationEdit: VaccinationEditParams;
  VaccinationCalendar: undefined;
  VaccineList: VaccineListParams;
  VaccineInfo: VaccineInfoParams;
  DiaryEntry: DiaryEntryParams;
  DiaryImport: DiaryImportParams;
  DiaryTarget: DiaryTargetParams;
  Report: undefined;
  PillBoxFill: {profileId: string; startDate: LocalDate};
  MedicationPlanScan: undefined;
  MedicationPlanReview: MedicationPlanReviewParams;
  MedicationPlanRow: MedicationPlanRowParams;
  BackupCreate: undefined;
  BackupRestore: {isDatabaseUnreadable: boolean} | undefined;
  StartFailure: undefined;
};

type TabScreenParams = PharmaciesStackParams &
  MedicinesStackParams &
  HealthStackParams &
  NewsStackParams &
  MoreStackParams;

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabScreenParams> = CompositeScreenProps<
  NativeStackScreenProps<TabScreenParams, Name>,
  NativeStackScreenProps<RootStackParams>
>;
