export const dataExport = {
  title: 'Export',
  period: 'Dates',
  presets: { month: '30 days', quarter: '90 days', year: '1 year', all: 'All' },
  startDate: 'From',
  endDate: 'To',
  periodErrors: {
    tooEarly: 'Choose a date in 1970 or later.',
    inFuture: 'Choose today or an earlier date.',
    reversed: 'Choose a date on or before the “To” date.',
  },
  format: 'Format',
  formats: {
    pdf: {
      description: 'For your doctor: a summary, your counts, a pressure chart and every log',
      privacy: 'Made on our server, which keeps no copy. It includes your notes.',
    },
    csv: {
      description: 'For Excel and other spreadsheets: one row per log',
      privacy: 'Made on this phone, also offline. It includes your notes and approximate locations.',
    },
  },
  entryCount_one: '{{count}} log in these dates',
  entryCount_other: '{{count, number}} logs in these dates',
  noEntries: 'No logs in these dates',
  preparing: 'Preparing your file…',
  actions: { openFile: 'Open', shareFile: 'Share' },
  offline: 'A PDF needs a connection. You can still export a CSV.',
  consent: {
    title: 'Send these logs to make the PDF?',
    message:
      'Your logs are kept only on this phone. To make the PDF, the logs in these dates are sent to our server once. It stores neither them nor the PDF.',
    confirmLabel: 'Send and make PDF',
  },
  failures: {
    tooLarge: 'That is too much for one PDF. Choose a shorter period, or export a CSV.',
    proRequired: 'Your Pro subscription is no longer active. Renew it in Settings to make a PDF.',
    pdfFailed: 'The PDF could not be made. Check your connection and try again, or export a CSV.',
    openFile: 'The file could not be opened on this phone. Tap Share to save it or send it to another app.',
    shareFile: 'The file could not be shared. Check that your phone has free space, then try again.',
  },
};
