import type { Symptom } from '../entries';

/** A sign is present when all symptoms of any one of its combinations are. */
const WARNING_RULES = [
  { sign: 'suddenWorstPain', combinations: [['worstEver', 'suddenOnset']] },
  { sign: 'headacheWithFeverAndStiffNeck', combinations: [['headache', 'fever', 'stiffNeck']] },
  { sign: 'weaknessOrNumbness', combinations: [['weakness'], ['numbness']] },
  { sign: 'speechDifficulty', combinations: [['speechDifficulty']] },
  { sign: 'visionLoss', combinations: [['visionLoss']] },
  { sign: 'headacheAfterHeadInjury', combinations: [['headache', 'headInjury']] },
  { sign: 'confusion', combinations: [['confusion']] },
  { sign: 'seizureOrFainting', combinations: [['seizure'], ['fainting']] },
] as const satisfies readonly { sign: string; combinations: Symptom[][] }[];

type WarningSign = (typeof WARNING_RULES)[number]['sign'];

const RULE_SYMPTOMS = new Set<Symptom>(WARNING_RULES.flatMap(({ combinations }) => combinations.flat()));

/** Every sign is an emergency. */
export function listWarningSigns(symptoms: readonly Symptom[]): WarningSign[] {
  return WARNING_RULES.filter(({ combinations }) =>
    combinations.some((combination) => combination.every((symptom) => symptoms.includes(symptom))),
  ).map(({ sign }) => sign);
}

/** `caution` means that only part of a combination is present. A headache alone is no such part. */
export function getWarningLevel(symptoms: readonly Symptom[]): 'none' | 'caution' | 'emergency' {
  if (listWarningSigns(symptoms).length > 0) return 'emergency';
  return symptoms.some((symptom) => symptom !== 'headache' && RULE_SYMPTOMS.has(symptom)) ? 'caution' : 'none';
}
