export const settings = {
  title: 'Settings',
  alertsSection: 'Alerts',
  unit: 'Pressure unit',
  loggingSection: 'Add to your logs',
  loggingFooter: 'Barometer readings, health data and period dates are never sent to our server.',
  tags: 'Tags',
  tagsHint: 'Stress, meals, caffeine and impact on your day',
  barometer: 'Phone barometer',
  barometerHint: 'Takes one reading when you log',
  barometerUnavailable: 'No reading. This phone has no barometer, or motion access is off in its settings.',
  periodLogHint: 'Start and end dates only',
  periodDates: 'Period dates',
  dataSection: 'Your data',
  aboutTitle: 'About',
  aboutHint: 'Medical notice, privacy and data credits',
  medicalNoticeTitle: 'Medical notice',
  privacyTitle: 'Your privacy',
  privacy: {
    logs: {
      title: 'Your logs live on your phone',
      message:
        'Our server keeps a copy only if you agree to it. Withdraw that and the copy is deleted. A PDF export is made on the server and not kept.',
    },
    deviceOnly: {
      title: 'Some things are never sent to us',
      message:
        'Barometer readings and period dates stay on this phone, unless you put them in a backup file yourself. Health data is read when you look at it and is never saved.',
    },
    location: {
      title: 'We never get your exact position',
      message:
        'It is rounded to about 25 km first. To send alerts, our server keeps your rounded locations, alert settings, language, clock format and time zone.',
    },
    advertising: {
      title: 'No ads, no tracking',
      message: 'You need no name or email. An email, if you add one, is used only to sign you in.',
    },
    deletion: {
      title: 'You can delete everything',
      message: 'Delete your logs or your whole account at any time in Settings.',
    },
  },
  creditsTitle: 'Data credits',
  credits: {
    noaa: {
      title: 'NOAA',
      message:
        'Pressure is derived from the Global Forecast System of the US National Oceanic and Atmospheric Administration. These values are not original NOAA data, and NOAA does not endorse this app.',
    },
    ecmwf: {
      title: 'ECMWF',
      message:
        'This service is based on data and products of the European Centre for Medium-Range Weather Forecasts (ECMWF). Source: www.ecmwf.int. The data is published under CC BY 4.0 and has been modified: it is interpolated to hours and rounded. ECMWF does not accept any liability whatsoever for any error or omission in the data, their availability, or for any loss or damage arising from their use.',
    },
    geoNames: { title: 'GeoNames', message: 'Place names are an extract from GeoNames, published under CC BY 4.0.' },
    licence: { title: 'Creative Commons Attribution 4.0', message: 'creativecommons.org/licenses/by/4.0' },
  },
  linkFailed: 'The link could not be opened: {{url}}',
};
