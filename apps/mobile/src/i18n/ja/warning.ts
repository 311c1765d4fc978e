import type * as en from '../en';
import type { Translation } from '../translation';

export const warning: Translation<typeof en.warning> = {
  title: '今すぐ救急受診を',
  advice:
    '今もこの症状がある場合は、救急車を呼ぶか、誰かに救急外来へ連れて行ってもらってください。自分で運転してはいけません。',
  reasonsTitle: '記録された症状',
  signs: {
    suddenWorstPain: '突然始まった、人生最悪の痛み',
    headacheWithFeverAndStiffNeck: '発熱と首のこわばりを伴う頭痛',
    weaknessOrNumbness: '脱力またはしびれ',
    speechDifficulty: 'うまく話せない',
    visionLoss: '目が見えない・視野が欠ける',
    headacheAfterHeadInjury: '頭を打った後の頭痛',
    confusion: '意識の混乱',
    seizureOrFainting: 'けいれんまたは失神',
  },
  pastTitle: 'すでに治まっている場合',
  pastAdvice: 'それでも今日中に医師の診察を受けてください。症状が消えても、重い病気が隠れていることがあります。',
  disclaimer: '記録は保存されました。これは一般的な目安であり、診断ではありません。気圧ログは医療機器ではありません。',
  call: '{{phoneNumber}}に電話する',
  callFailed: 'この端末から発信できませんでした。ほかの電話で{{phoneNumber}}にかけてください。',
  dismiss: '閉じる',
  editorNotice: {
    caution: '重い病気のサインかもしれません。初めての症状、強い症状、悪化する症状は、すぐに医師に相談してください。',
    emergency: '危険なサインです。今も症状がある場合は、すぐに救急受診してください。',
  },
};
