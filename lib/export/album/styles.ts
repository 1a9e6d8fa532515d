import { colors } from '@/constants/colors';

import type { Html } from './html';

const colorVariables = Object.entries(colors).map(([name, value]) => `--${name}:${value};`);

/** Inlined in each page, because a phone's file preview may not load a linked style sheet. */
export const albumStyles: Html = {
  source: `
:root{color-scheme:dark;${colorVariables.join('')}}
*{box-sizing:border-box;margin:0}
body{min-height:100vh;padding:0 24px 64px;color:var(--textPrimary);overflow-wrap:anywhere;
  font:15px/1.45 Inter,system-ui,sans-serif;
  background:linear-gradient(color-mix(in srgb,var(--hue) 19%,transparent),transparent 320px) no-repeat;
  background-color:var(--background)}
body>*{max-width:920px;margin-inline:auto}
a{color:inherit;text-decoration:none}
a:hover{opacity:.85}
h1{font-size:36px;line-height:1.2;font-weight:200;letter-spacing:-1px}
h2{margin:44px 0 14px;font-size:28px;font-weight:200;letter-spacing:-.7px}
h3{font-size:16px;font-weight:500}
small{font-size:12px;color:var(--textTertiary)}
ul{padding-left:20px}
.text{white-space:pre-wrap}
.muted{color:var(--textSecondary)}
.label{margin:24px 0 10px;font-size:11px;font-weight:500;letter-spacing:1.6px;text-transform:uppercase;color:var(--textTertiary)}
.statistic{font-size:26px;line-height:1.25;font-weight:300;letter-spacing:-.5px}
.statistic small{font-size:13px;letter-spacing:0;color:var(--textSecondary)}
.me{--hue:var(--accent)}
.partner{--hue:var(--partner)}
.row{display:flex;flex-wrap:wrap;align-items:center;gap:8px}
.bar{display:flex;align-items:center;justify-content:space-between;gap:8px;padding:16px 0}
.brand{display:flex;align-items:center;min-height:44px;font-size:20px;font-weight:300;color:var(--accent);white-space:nowrap}
.brand i{width:20px;height:20px;border-radius:50%;background:var(--accent)}
.brand i+i{margin:0 10px 0 -8px;background:var(--partner);opacity:.8}
header{margin:12px 0 24px}
header .label{margin:0 0 4px;color:var(--hue)}
header p{margin-top:6px}
footer{margin-top:48px;text-align:center}
footer .row{justify-content:center}
.button{display:inline-flex;align-items:center;justify-content:center;gap:8px;min-width:44px;min-height:44px;padding:0 16px;
  border:1px solid var(--borderDefault);border-radius:22px;background:var(--surfaceRaised);white-space:nowrap}
@media (max-width:480px){.bar .button span{display:none}}
.pill{padding:4px 10px;border-radius:14px;font-size:12px;font-weight:500;color:var(--hue);
  background:color-mix(in srgb,var(--hue) 14%,transparent)}
.avatar{display:inline-grid;flex:none;place-items:center;width:24px;height:24px;overflow:hidden;border-radius:50%;
  font-size:11px;font-weight:600;color:var(--onAccent);background:var(--hue)}
.avatar img{width:100%;height:100%;object-fit:cover}
.author{display:flex;align-items:center;gap:8px;font-size:13px;color:var(--textSecondary)}
.grid{display:grid;grid-template-columns:repeat(auto-fill,minmax(min(270px,100%),1fr));gap:14px;align-items:start}
.card{display:block;overflow:hidden;border:1px solid var(--borderDefault);border-radius:22px;background:var(--surfaceBase);break-inside:avoid}
.content{display:grid;gap:8px;padding:16px}
.inset{padding:10px 12px;border-radius:14px;font-size:14px;background:var(--surfaceRaised)}
.inset small{display:block;margin-top:4px}
.photo{display:grid;place-items:center;width:100%;aspect-ratio:4/3;object-fit:cover;font-size:12px;
  color:var(--textTertiary);background:var(--surfaceRaised)}
.cover{margin-top:8px;padding:48px 24px;text-align:center;
  background:linear-gradient(120deg,${colors.accent}40,${colors.partner}33)}
.cover .row{justify-content:center;gap:0;margin-bottom:20px}
.cover .avatar{width:84px;height:84px;margin:0 -8px;font-size:34px}
.cover b{display:block;margin-top:12px;font-size:60px;line-height:1.15;font-weight:200;letter-spacing:-2px}
.totals{display:grid;grid-template-columns:repeat(auto-fit,minmax(128px,1fr));gap:10px;margin-top:14px}
.totals .card{padding:14px 16px}
.totals .statistic{color:var(--hue)}
.banner .photo{max-height:380px;margin-bottom:24px;border-radius:22px}
.gallery{display:grid;grid-template-columns:repeat(auto-fill,minmax(max(128px,24%),1fr));gap:14px 8px}
.gallery .photo{aspect-ratio:1;margin-bottom:6px;border-radius:14px}
.gallery small{display:block}
.visits{display:grid;grid-template-columns:repeat(auto-fill,minmax(min(180px,100%),1fr));gap:14px;margin-top:6px}
.visits>div{display:grid;gap:6px;align-content:start}
.visits .photo{border-radius:14px}
.columns{columns:400px;column-gap:14px}
.columns .card{margin-bottom:14px}
.chat{display:flex;flex-direction:column;gap:4px;max-width:620px;margin-inline:auto}
h2.label:has(+.chat){text-align:center}
.message{display:flex;flex-direction:column;align-items:flex-start;gap:2px;max-width:82%}
.message.me{align-self:flex-end;align-items:flex-end}
.message small{margin:2px 8px 8px}
.message .text{padding:9px 15px;border-radius:20px;background:var(--surfaceRaised)}
.message.me .text{color:var(--onAccent);background:var(--accent)}
.message .photo{width:260px;max-width:100%;border-radius:20px}
.chat .pill{align-self:center;margin:6px 0}
`,
};
