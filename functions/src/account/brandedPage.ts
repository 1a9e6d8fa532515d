import palette from '@/constants/palette.json';

interface BrandedPage {
  title: string;
  message: string;
  buttonLabel: string;
  buttonUrl: string;
  footnote: string;
  script?: string;
}

const FONT = 'font-family:Inter,-apple-system,Roboto,Helvetica,Arial,sans-serif';
const CIRCLE = 'display:inline-block;width:48px;height:48px;border-radius:24px';

/**
 * Renders the sign-in email and the page that it opens, with the tables and inline styles that mail
 * apps need. Nothing is escaped, so no field of `page` may hold a user's text.
 */
export function renderBrandedPage(page: BrandedPage): string {
  const { title, message, buttonLabel, buttonUrl, footnote, script } = page;
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>Twofold</title>
</head>
<body style="margin:0;background:${palette.background}">
<table role="presentation" width="100%" bgcolor="${palette.background}"><tr><td align="center" style="padding:48px 20px">
<table role="presentation" width="100%" style="max-width:420px;background:${palette.surfaceBase};border:1px solid ${palette.borderDefault};border-radius:22px"><tr><td align="center" style="padding:40px 24px;${FONT}">
<div><span style="${CIRCLE};background:${palette.accent}"></span><span style="${CIRCLE};margin-left:-18px;opacity:0.8;background:${palette.partner}"></span></div>
<h1 style="margin:20px 0 8px;font-size:30px;font-weight:200;letter-spacing:-0.7px;color:${palette.textPrimary}">${title}</h1>
<p style="margin:0 0 28px;font-size:15px;line-height:22px;color:${palette.textSecondary}">${message}</p>
<a href="${buttonUrl}" style="display:block;padding:16px 20px;border-radius:26px;background:${palette.accent};color:${palette.onAccent};font-size:15px;line-height:20px;font-weight:600;text-decoration:none">${buttonLabel}</a>
<p style="margin:24px 0 0;font-size:13px;line-height:19px;color:${palette.textTertiary}">${footnote}</p>
</td></tr></table>
</td></tr></table>
${script ? `<script>${script}</script>` : ''}
</body>
</html>`;
}
