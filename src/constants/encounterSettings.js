export const SETTING_ICONS = {
  hospital: 'hospital-building',
  clinic: 'stethoscope',
};

export const ENCOUNTER_SETTINGS = Object.keys(SETTING_ICONS);
