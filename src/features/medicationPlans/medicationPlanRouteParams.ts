export type MedicationPlanReviewParams = {pageTexts: string[]};
