export type DiaryType = 'migraine' | 'bloodPressure' | 'bloodSugar' | 'weight' | 'menstrual';
