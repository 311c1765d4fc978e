import { COMMON_SYMPTOMS, type Symptom } from '../entries';
import { LANGUAGES } from '../settings';
import { VOCABULARY } from '../vocabulary';
import { toKey } from './cells';

/**
 * Warning symptoms have no aliases, and their own names do not match either: in other diaries "Weakness" and
 * "Confusion" usually denote fatigue and brain fog. Such names are kept in the note.
 */
const ALIASES: Record<(typeof COMMON_SYMPTOMS)[number], string[]> = {
  headache: [
    'headaches',
    'migraine',
    'head pain',
    'tension headache',
    'mal di testa',
    'emicrania',
    'kopfschmerzen',
    'migräne',
    '片頭痛',
    '偏頭痛',
  ],
  nausea: ['nauseous', 'nauseated', 'übelkeit', '吐気', '悪心'],
  dizziness: ['dizzy', 'vertigo', 'lightheaded', 'lightheadedness', 'vertigini', 'schwindel', '目眩', '眩暈'],
  lightSensitivity: [
    'sensitivity to light',
    'sensitive to light',
    'photophobia',
    'sensibilità alla luce',
    'lichtempfindlichkeit',
    '光過敏',
  ],
  soundSensitivity: [
    'sensitivity to noise',
    'sensitivity to sound',
    'noise sensitivity',
    'phonophobia',
    'sensibilità al rumore',
    'lärmempfindlichkeit',
    '音過敏',
  ],
  aura: ['visual aura', '閃輝暗点'],
  fatigue: ['tired', 'tiredness', 'exhausted', 'exhaustion', 'stanchezza', 'müdigkeit', '倦怠感', '疲労', 'だるい'],
  neckPain: ['neck pain', 'shoulder pain', 'dolore al collo', 'nackenschmerzen', '肩こり', '首こり', '首の痛み'],
  backPain: [
    'backache',
    'back (upper) pain',
    'back (mid) pain',
    'back (lower) pain',
    'upper back pain',
    'lower back pain',
    'rückenschmerzen',
    '腰痛',
  ],
  jointPain: ['joint ache', 'aching joints', 'gelenkschmerzen', '関節の痛み'],
  earPressure: ['ear pressure', 'tinnitus', 'ringing in ears', 'ringing in ears (tinnitus)', '耳鳴り', '耳づまり'],
  brainFog: ['difficulty concentrating', 'ブレインフォグ'],
  lowMood: ['depressed mood', '落ち込み'],
  vomiting: ['vomit', 'vomito', 'erbrechen'],
};

const SYMPTOMS_BY_KEY = new Map(
  COMMON_SYMPTOMS.flatMap((symptom) =>
    [...ALIASES[symptom], ...LANGUAGES.map((language) => VOCABULARY[language].symptoms[symptom])].map(
      (name): [string, Symptom] => [toKey(name), symptom],
    ),
  ),
);

export function findSymptom(name: string): Symptom | null {
  return SYMPTOMS_BY_KEY.get(toKey(name)) ?? null;
}

/** `unmatchedText` lists the other names, for the note. */
export function matchSymptoms(names: readonly string[]): { symptoms: Symptom[]; unmatchedText: string } {
  return {
    symptoms: [...new Set(names.flatMap((name) => findSymptom(name) ?? []))],
    unmatchedText: [...new Set(names.filter((name) => findSymptom(name) === null))].join(', '),
  };
}
