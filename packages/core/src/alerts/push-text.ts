import type { Language } from '../settings';

type RelativeDay = 'today' | 'tomorrow';

interface PushText {
  /** `locationName` is empty for a current location without a name. */
  formatTitle: (locationName: string, when: RelativeDay | 'soon') => string;
  formatDrop: (drop: { size: string; day: RelativeDay; startTime: string; endTime: string; isPast: boolean }) => string;
  formatStart: (time: string) => string;
  formatNextStart: (time: string) => string;
  formatDayMaximum: (size: string) => string;
  continuation: string;
  begun: string;
  ongoing: string;
  over: string;
  localTime: string;
  sentenceSeparator: string;
}

const JAPANESE_DAYS = { today: '今日', tomorrow: '明日', soon: 'まもなく' };

export const PUSH_TEXT: Record<Language, PushText> = {
  en: {
    formatTitle: (locationName, when) =>
      `Pressure drop ${when} ${locationName === '' ? 'at your location' : `· ${locationName}`}`,
    formatDrop: ({ size, day, startTime, endTime, isPast }) =>
      `Pressure ${isPast ? 'fell' : 'falls'} ${size} ${day}, ${startTime}–${endTime}.`,
    formatStart: (time) => `The drop starts at ${time}.`,
    formatNextStart: (time) => `Another drop follows from ${time}.`,
    formatDayMaximum: (size) => `The day’s largest drop is ${size}.`,
    continuation: 'This drop continues from the day before.',
    begun: 'It has already begun.',
    ongoing: 'It is still falling.',
    over: 'It is over now.',
    localTime: 'Times are local there.',
    sentenceSeparator: ' ',
  },
  ja: {
    formatTitle: (locationName, when) =>
      `${JAPANESE_DAYS[when]}${when === 'soon' ? '' : 'の'}気圧低下（${locationName || '現在地'}）`,
    formatDrop: ({ size, day, startTime, endTime, isPast }) =>
      `${JAPANESE_DAYS[day]}の${startTime}〜${endTime}に、気圧が${size}${isPast ? '下がりました' : '下がる見込みです'}。`,
    formatStart: (time) => `${time}ごろから下がり始めます。`,
    formatNextStart: (time) => `${time}ごろから再び下がります。`,
    formatDayMaximum: (size) => `この日の最大の低下は${size}です。`,
    continuation: '前日から続く低下です。',
    begun: 'すでに下がり始めています。',
    ongoing: 'まだ下がり続けています。',
    over: 'この低下はすでに終わりました。',
    localTime: '時刻は現地時間です。',
    sentenceSeparator: '',
  },
};
