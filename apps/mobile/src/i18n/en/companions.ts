export const companions = {
  trend: { falling: 'Falling', steady: 'Steady', rising: 'Rising' },
  nextDrop: 'Falls {{drop}} from {{weekday}} {{time}}',
  currentDrop: 'Falls {{drop}} until {{weekday}} {{time}}',
  noDrop: 'No drop in the next 24 hours',
  dailyDip: 'Only the usual daily dip',
  updated: 'Updated {{date}}, {{time}}',
};
