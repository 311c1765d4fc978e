export const diary = {
  title: 'Diary',
};
