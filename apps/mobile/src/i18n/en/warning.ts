export const warning = {
  title: 'Get emergency care now',
  advice:
    'If you have these symptoms now, call your local emergency number or have someone take you to an emergency department. Do not drive yourself.',
  reasonsTitle: 'Because you logged',
  signs: {
    suddenWorstPain: 'Worst ever pain with a sudden onset',
    headacheWithFeverAndStiffNeck: 'Headache with fever and a stiff neck',
    weaknessOrNumbness: 'Weakness or numbness',
    speechDifficulty: 'Speech difficulty',
    visionLoss: 'Vision loss',
    headacheAfterHeadInjury: 'Headache after a head injury',
    confusion: 'Confusion',
    seizureOrFainting: 'Seizure or fainting',
  },
  pastTitle: 'If they have passed',
  pastAdvice: 'Still see a doctor today. These signs can be serious even when they go away.',
  disclaimer: 'Your log is saved. This is general guidance, not a diagnosis. Pressure Log is not a medical device.',
  call: 'Call {{phoneNumber}}',
  callFailed: 'This device could not start the call. Dial {{phoneNumber}} from any phone.',
  dismiss: 'Dismiss',
  editorNotice: {
    caution: 'This can be part of something serious. If it is new, severe or getting worse, get medical advice now.',
    emergency: 'This is a warning sign. If you have it now, get emergency care.',
  },
};
