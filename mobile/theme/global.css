@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/utilities.css' source(none);
@import 'nativewind/theme';

@plugin './palette-plugin.js';

@source '../app';
@source '../components';
@source '../features';

/* In px, since a rem is 14 on phones and 16 on the web. */
@theme {
  --color-*: initial;
  --text-*: initial;
  --radius-*: initial;

  --spacing: 4px;
  --radius-bar: 4px;
  --radius-control: 12px;
  --radius-card: 16px;
  --radius-pill: 999px;

  --font-regular: IBMPlexSans_400Regular;
  --font-strong: IBMPlexSans_600SemiBold;

  --text-caption: 12px;
  --text-label: 14px;
  --text-body: 16px;
  --text-title: 20px;
  --text-figure: 28px;
}
