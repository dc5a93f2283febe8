export default {
  version: 'Version {{version}}',
  legal: { privacy: 'Privacy', terms: 'Terms of use', 'delete-account': 'Deleting your account' },
  data: 'Network and data',
  validUntil: 'Timetable up to {{date}}',
  credit: { timetable: 'Timetable data', places: 'Addresses and streets' },
  noBrowser: 'No browser could open {{url}}',
};
