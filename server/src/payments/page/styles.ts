// The web build carries these files. Without it, the device's own typeface serves.
const FONT_FACES = [400, 600, 700].map(
  (weight) =>
    `@font-face{font-family:Inter;font-weight:${weight};font-display:swap;` +
    `src:url(/fonts/inter-latin-${weight}-normal.woff2)}`,
);

/** The app's tokens. Sizes are in rem, so that the page follows the reader's text size. */
export const STYLES = `
${FONT_FACES.join("")}
*{box-sizing:border-box;margin:0}
[hidden]{display:none!important}
@supports (-webkit-touch-callout:none){html{font:-apple-system-body}}
body{color:#0C0C1B;background:#fff;font:.875rem/1.43 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
.alone{min-height:100vh;padding:16px;background:linear-gradient(#fff,#FFF3DC 38%,#FFE2AD 66%,#FFA500) fixed}
.alone .card{max-width:26rem;margin:auto;border-radius:16px;overflow:hidden;background:#fff;box-shadow:0 2px 8px #4E39751F}
header{padding:10px 16px;background:#F4F3F7;color:#565869;font-size:.75rem;text-align:center}
header b{font-weight:600}
header .icon{margin-right:6px;font-size:.875rem;vertical-align:-.15em}
.secure{color:#0B6B45}
main,#payable{display:grid;grid-template-columns:minmax(0,1fr);gap:12px}
main{max-width:26rem;margin:auto;padding:16px}
.icon{flex:none;width:1em;height:1em;fill:none;stroke:currentColor;stroke-width:2;stroke-linecap:round;stroke-linejoin:round}
.muted{color:#565869}
.amount{display:flex;flex-wrap:wrap;justify-content:space-between;align-items:center;gap:8px;margin-bottom:6px}
h1{font:inherit}
h1 b{display:block;font-size:min(2rem,14vw);line-height:1.125;letter-spacing:-.02em}
.clock{padding:8px 12px;border-radius:12px;background:#FFE9BF;color:#7A4300;font-size:.75rem;text-align:center}
.clock b{display:flex;justify-content:center;align-items:center;gap:4px;font-size:1.25rem;line-height:1.2;font-variant-numeric:tabular-nums}
.clock .icon{font-size:1rem}
button{width:100%;min-height:64px;padding:12px;border:0;border-radius:12px;background:#0073E6;color:#fff;font:inherit;font-size:1.25rem;font-weight:700;line-height:1.2;cursor:pointer}
button span{display:flex;justify-content:center;align-items:center;gap:8px}
button.copied{background:#0B6B45}
button:active,a:active{filter:brightness(.9)}
:focus-visible{outline:2px solid #4E3975;outline-offset:2px}
.hint{max-width:19rem;margin:auto;text-align:center}
#copy-failed{color:#C62828;font-weight:600}
.divider{display:flex;align-items:center;gap:12px;font-size:.75rem;text-align:center}
.divider::before,.divider::after{content:"";flex:1;border-top:1px solid #E3E3E5}
.qr{width:min(100%,220px);margin:auto;padding:6px;border:1px solid #E3E3E5;border-radius:16px}
.qr svg{display:block;fill:#0C0C1B;background:#fff;shape-rendering:crispEdges;forced-color-adjust:none}
.demo{padding:8px 12px;border-radius:12px;background:#FFF3DC;text-align:center}
.demo a{margin-bottom:-8px}
a{display:flex;justify-content:center;align-items:center;min-height:44px;color:#005BB8;font-size:1rem;font-weight:600}
.notice{display:flex;align-items:center;gap:12px;padding:12px;border-radius:12px;background:#FFE9BF;color:#7A4300}
.notice b{display:block;font-size:1rem;line-height:1.25;font-weight:600}
.notice .icon{font-size:26px}
[data-notice=waiting]{background:#E8F2FE;color:#565869}
[data-notice=waiting] b{color:#0C0C1B}
.spinner{color:#0073E6;animation:turn 1.2s linear infinite}
@keyframes turn{to{transform:rotate(1turn)}}
@media (prefers-reduced-motion:reduce){.spinner{animation:none}}
h2{margin-bottom:4px;font-size:.75rem;font-weight:600}
code{display:block;padding:12px;border-radius:12px;background:#F4F3F7;font-size:.75rem;white-space:break-spaces;word-break:break-all;-webkit-user-select:all;user-select:all}
`;
