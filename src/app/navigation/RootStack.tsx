import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useState} from 'react';

import type {RootStackParams} from '../../features/navigation/routes';
import {useProfiles} from '../../features/profiles/useProfiles';
import {BackupCreateScreen} from '../../screens/backup/BackupCreateScreen';
import {BackupRestoreScreen} from '../../screens/backup/BackupRestoreScreen';
import {CabinetPackEditScreen} from '../../screens/cabinet/CabinetPackEditScreen';
import {CabinetScanScreen} from '../../screens/cabinet/CabinetScanScreen';
import {CabinetScreen} from '../../screens/cabinet/CabinetScreen';
import {DiaryEntryScreen} from '../../screens/diaries/DiaryEntryScreen';
import {DiaryTargetScreen} from '../../screens/diaries/DiaryTargetScreen';
import {DiaryImportScreen} from '../../screens/diaryImport/DiaryImportScreen';
import {MedicationPlanReviewScreen} from '../../screens/medicationPlans/MedicationPlanReviewScreen';
import {MedicationPlanRowScreen} from '../../screens/medicationPlans/MedicationPlanRowScreen';
import {MedicationPlanScanScreen} from '../../screens/medicationPlans/MedicationPlanScanScreen';
import {MedicationEditScreen} from '../../screens/medications/MedicationEditScreen';
import {RefillScreen} from '../../screens/medications/RefillScreen';
import {RegimenEditScreen} from '../../screens/medications/RegimenEditScreen';
import {PillBoxFillScreen} from '../../screens/pillBox/PillBoxFillScreen';
import {PracticeEditScreen} from '../../screens/prescriptions/PracticeEditScreen';
import {PrescriptionsScreen} from '../../screens/prescriptions/PrescriptionsScreen';
import {ProductDetailScreen} from '../../screens/products/ProductDetailScreen';
import {ProductDocumentScreen} from '../../screens/products/ProductDocumentScreen';
import {ProductPickerScreen} from '../../screens/products/ProductPickerScreen';
import {ProductVideoScreen} from '../../screens/products/ProductVideoScreen';
import {OnboardingScreen} from '../../screens/profiles/OnboardingScreen';
import {ProfileEditScreen} from '../../screens/profiles/ProfileEditScreen';
import {NotificationSettingsScreen} from '../../screens/reminders/NotificationSettingsScreen';
import {ReportScreen} from '../../screens/reports/ReportScreen';
import {ScannerScreen} from '../../screens/scanner/ScannerScreen';
import {VaccinationCalendarScreen} from '../../screens/vaccinations/VaccinationCalendarScreen';
import {VaccinationEditScreen} from '../../screens/vaccinations/VaccinationEditScreen';
import {VaccineInfoScreen} from '../../screens/vaccinations/VaccineInfoScreen';
import {VaccineListScreen} from '../../screens/vaccinations/VaccineListScreen';
import {PharmaciesStack} from './PharmaciesStack';
import {STACK_OPTIONS} from './stackOptions';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<RootStackParams>();

// With Metro's inline requires, `getComponent` defers loading a screen until it is first opened.
export const RootStack = (): ReactElement => {
  const hasProfile = useProfiles().length > 0;
  const [initialTab, setInitialTab] = useState<'PharmaciesTab' | 'HealthTab'>('PharmaciesTab');
  // Onboarding leads to My Health, also when it follows the deletion of the last profile.
  if (!hasProfile && initialTab !== 'HealthTab') {
    setInitialTab('HealthTab');
  }

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {hasProfile ? (
        <>
          <Stack.Screen name="Tabs">{() => <Tabs initialTab={initialTab} />}</Stack.Screen>
          <Stack.Screen name="ProfileEdit" getComponent={() => ProfileEditScreen} />
          <Stack.Screen
            name="NotificationSettings"
            getComponent={() => NotificationSettingsScreen}
          />
          <Stack.Screen name="MedicationEdit" getComponent={() => MedicationEditScreen} />
          <Stack.Screen name="RegimenEdit" getComponent={() => RegimenEditScreen} />
          <Stack.Screen name="Refill" getComponent={() => RefillScreen} />
          <Stack.Screen name="Prescriptions" getComponent={() => PrescriptionsScreen} />
          <Stack.Screen name="PracticeEdit" getComponent={() => PracticeEditScreen} />
          <Stack.Screen name="Cabinet" getComponent={() => CabinetScreen} />
          <Stack.Screen name="CabinetScan" getComponent={() => CabinetScanScreen} />
          <Stack.Screen name="CabinetPackEdit" getComponent={() => CabinetPackEditScreen} />
          <Stack.Screen name="ProductPicker" getComponent={() => ProductPickerScreen} />
          <Stack.Screen name="Scanner" getComponent={() => ScannerScreen} />
          <Stack.Screen name="ProductDetail" getComponent={() => ProductDetailScreen} />
          <Stack.Screen name="ProductDocument" getComponent={() => ProductDocumentScreen} />
          <Stack.Screen name="ProductVideo" getComponent={() => ProductVideoScreen} />
          <Stack.Screen name="VaccinationEdit" getComponent={() => VaccinationEditScreen} />
          <Stack.Screen name="VaccinationCalendar" getComponent={() => VaccinationCalendarScreen} />
          <Stack.Screen name="VaccineList" getComponent={() => VaccineListScreen} />
          <Stack.Screen name="VaccineInfo" getComponent={() => VaccineInfoScreen} />
          <Stack.Screen name="DiaryEntry" getComponent={() => DiaryEntryScreen} />
          <Stack.Screen name="DiaryTarget" getComponent={() => DiaryTargetScreen} />
          <Stack.Screen name="DiaryImport" getComponent={() => DiaryImportScreen} />
          <Stack.Screen name="PillBoxFill" getComponent={() => PillBoxFillScreen} />
          <Stack.Screen name="Report" getComponent={() => ReportScreen} />
          <Stack.Screen name="MedicationPlanRow" getComponent={() => MedicationPlanRowScreen} />
          <Stack.Screen name="MedicationPlanScan" getComponent={() => MedicationPlanScanScreen} />
          <Stack.Screen
            name="MedicationPlanReview"
            getComponent={() => MedicationPlanReviewScreen}
          />
          <Stack.Screen name="BackupCreate" getComponent={() => BackupCreateScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
          <Stack.Screen name="PharmacyFinder" getComponent={() => PharmaciesStack} />
        </>
      )}
      <Stack.Screen
        name="BackupRestore"
        navigationKey={String(hasProfile)}
        getComponent={() => BackupRestoreScreen}
      />
    </Stack.Navigator>
  );
};
