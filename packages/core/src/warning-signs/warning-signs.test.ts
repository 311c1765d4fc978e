import { describe, expect, it } from 'vitest';
import { COMMON_SYMPTOMS, SYMPTOMS, WARNING_SYMPTOMS } from '../entries';
import { findEmergencyNumber, getWarningLevel, listWarningSigns } from '.';

describe('warning signs', () => {
  it.each([
    { symptoms: ['worstEver', 'suddenOnset'], expected: 'suddenWorstPain' },
    { symptoms: ['headache', 'fever', 'stiffNeck'], expected: 'headacheWithFeverAndStiffNeck' },
    { symptoms: ['weakness'], expected: 'weaknessOrNumbness' },
    { symptoms: ['numbness'], expected: 'weaknessOrNumbness' },
    { symptoms: ['weakness', 'numbness'], expected: 'weaknessOrNumbness' },
    { symptoms: ['speechDifficulty'], expected: 'speechDifficulty' },
    { symptoms: ['visionLoss'], expected: 'visionLoss' },
    { symptoms: ['headache', 'headInjury'], expected: 'headacheAfterHeadInjury' },
    { symptoms: ['confusion'], expected: 'confusion' },
    { symptoms: ['seizure'], expected: 'seizureOrFainting' },
    { symptoms: ['fainting'], expected: 'seizureOrFainting' },
  ])('$symptoms is the emergency $expected', ({ symptoms, expected }) => {
    expect(listWarningSigns(symptoms)).toEqual([expected]);
    expect(listWarningSigns([...COMMON_SYMPTOMS, ...symptoms].reverse())).toEqual([expected]);
    expect(getWarningLevel(symptoms)).toBe('emergency');
  });

  it.each([
    { symptoms: ['worstEver'], expected: 'caution' },
    { symptoms: ['suddenOnset'], expected: 'caution' },
    { symptoms: ['headache', 'worstEver'], expected: 'caution' },
    { symptoms: ['headache', 'suddenOnset'], expected: 'caution' },
    { symptoms: ['fever', 'stiffNeck'], expected: 'caution' },
    { symptoms: ['headache', 'fever'], expected: 'caution' },
    { symptoms: ['headache', 'stiffNeck'], expected: 'caution' },
    { symptoms: ['headache', 'fever', 'neckPain'], expected: 'caution' },
    { symptoms: ['headInjury'], expected: 'caution' },
    { symptoms: ['worstEver', 'fever', 'headInjury'], expected: 'caution' },
    { symptoms: [], expected: 'none' },
    { symptoms: ['headache'], expected: 'none' },
    { symptoms: ['aura', 'fatigue', 'brainFog', 'dizziness'], expected: 'none' },
    { symptoms: COMMON_SYMPTOMS, expected: 'none' },
  ])('the near miss $symptoms has level $expected', ({ symptoms, expected }) => {
    expect(listWarningSigns(symptoms)).toEqual([]);
    expect(getWarningLevel(symptoms)).toBe(expected);
  });

  it('lists all eight signs together', () => {
    expect(listWarningSigns(SYMPTOMS)).toHaveLength(8);
  });

  it('has a rule for every warning symptom', () => {
    expect(WARNING_SYMPTOMS.filter((symptom) => getWarningLevel([symptom]) === 'none')).toEqual([]);
  });
});

it.each([
  ['America/Denver', '911'],
  ['Asia/Tokyo', '119'],
  ['Europe/London', '999'],
  ['Europe/Berlin', '112'],
  ['Europe/Oslo', '113'],
  ['Europe/Belgrade', null],
  ['Atlantic/Canary', '112'],
  ['America/Indiana/Indianapolis', '911'],
  ['Australia/Perth', '000'],
  ['America/Sao_Paulo', null],
  ['UTC', null],
])('the emergency number in %s is %s', (timeZone, expected) => {
  expect(findEmergencyNumber(timeZone)).toBe(expected);
});
