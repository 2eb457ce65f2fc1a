import deAppLock from './de/appLock.json';
import deBackup from './de/backup.json';
import deCabinet from './de/cabinet.json';
import deCommon from './de/common.json';
import deDiaries from './de/diaries.json';
import deDiaryImport from './de/diaryImport.json';
import deHealth from './de/health.json';
import deLegal from './de/legal.json';
import deMedicationPlans from './de/medicationPlans.json';
import deMedications from './de/medications.json';
import deMore from './de/more.json';
import deNews from './de/news.json';
import dePacks from './de/packs.json';
import dePharmacies from './de/pharmacies.json';
import dePillBox from './de/pillBox.json';
import dePrescriptions from './de/prescriptions.json';
import deProducts from './de/products.json';
import deProductSearch from './de/productSearch.json';
import deProfiles from './de/profiles.json';
import deReminders from './de/reminders.json';
import deReports from './de/reports.json';
import deScanner from './de/scanner.json';
import deStock from './de/stock.json';
import deToday from './de/today.json';
import deVaccinations from './de/vaccinations.json';
import enAppLock from './en/appLock.json';
import enBackup from './en/backup.json';
import enCabinet from './en/cabinet.json';
import enCommon from './en/common.json';
import enDiaries from './en/diaries.json';
import enDiaryImport from './en/diaryImport.json';
import enHealth from './en/health.json';
import enLegal from './en/legal.json';
import enMedicationPlans from './en/medicationPlans.json';
import enMedications from './en/medications.json';
import enMore from './en/more.json';
import enNews from './en/news.json';
import enPacks from './en/packs.json';
import enPharmacies from './en/pharmacies.json';
import enPillBox from './en/pillBox.json';
import enPrescriptions from './en/prescriptions.json';
import enProducts from './en/products.json';
import enProductSearch from './en/productSearch.json';
import enProfiles from './en/profiles.json';
import enReminders from './en/reminders.json';
import enReports from './en/reports.json';
import enScanner from './en/scanner.json';
import enStock from './en/stock.json';
import enToday from './en/today.json';
import enVaccinations from './en/vaccinations.json';

export const RESOURCES = {
  de: {
    appLock: deAppLock,
    backup: deBackup,
    cabinet: deCabinet,
    common: deCommon,
    diaries: deDiaries,
    diaryImport: deDiaryImport,
    health: deHealth,
    legal: deLegal,
    medications: deMedications,
    medicationPlans: deMedicationPlans,
    prescriptions: dePrescriptions,
    products: deProducts,
    productSearch: deProductSearch,
    more: deMore,
    news: deNews,
    packs: dePacks,
    pharmacies: dePharmacies,
    pillBox: dePillBox,
    profiles: deProfiles,
    reminders: deReminders,
    reports: deReports,
    scanner: deScanner,
    stock: deStock,
    today: deToday,
    vaccinations: deVaccinations,
  },
  en: {
    appLock: enAppLock,
    backup: enBackup,
    cabinet: enCabinet,
    common: enCommon,
    diaries: enDiaries,
    diaryImport: enDiaryImport,
    health: enHealth,
    legal: enLegal,
    medications: enMedications,
    medicationPlans: enMedicationPlans,
    prescriptions: enPrescriptions,
    products: enProducts,
    productSearch: enProductSearch,
    more: enMore,
    news: enNews,
    packs: enPacks,
    pharmacies: enPharmacies,
    pillBox: enPillBox,
    profiles: enProfiles,
    reminders: enReminders,
    reports: enReports,
    scanner: enScanner,
    stock: enStock,
    today: enToday,
    vaccinations: enVaccinations,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof RESOURCES)['en'];
  }
}
