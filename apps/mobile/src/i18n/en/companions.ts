export const companions = {
  nextDrop: 'Falls {{drop}} from {{weekday}} {{time}}',
  currentDrop: 'A drop of {{drop}}, until {{weekday}} {{time}}',
  noDrop: 'No sharp drop in the next 24 hours',
  dailyDip: 'Only the usual daily dip',
  updated: 'Updated {{date}}, {{time}}',
};
