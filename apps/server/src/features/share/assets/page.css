@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url(title.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(text.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url(bold.woff2);
}

:root {
  --background: light-dark(#faf8f4, #131412);
  --card: light-dark(#fff, #1e201d);
  --line: light-dark(#e7e2d8, #30322e);
  --ink: light-dark(#1b1a17, #f1efe9);
  --muted: light-dark(#6b675f, #a3a097);
  --accent: light-dark(#0b6e66, #5fd0c2);
  --tint: light-dark(#e1f0ed, #173330);
  --amber: light-dark(#c8772e, #e5a15c);
  --violet: light-dark(#6c63b5, #a9a1f0);
  --serif: Fraunces, Georgia, serif;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 680px;
  margin: 0 auto;
  padding: 0 20px 48px;
  background: var(--background);
  color: var(--ink);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  padding: 16px 0 24px;
  color: var(--accent);
}
header span {
  font: 600 1.125rem var(--serif);
}
header a {
  padding: 11px 16px;
  border: 1px solid var(--line);
  border-radius: 22px;
  background: var(--card);
  font-size: 0.875rem;
  text-decoration: none;
}
main,
.text {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
h1 {
  font: 600 1.75rem/1.18 var(--serif);
}
h1 + .text {
  font-size: 1.125rem;
}
h2 {
  margin-top: 12px;
  font-size: 1.125rem;
}
a {
  color: var(--ink);
  text-decoration-color: var(--muted);
  text-underline-offset: 3px;
}
small,
.detail,
dt {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
.plain {
  white-space: pre-wrap;
}
.box {
  gap: 8px;
  padding: 14px;
  border-radius: 14px;
  background: var(--tint);
}
.box-warning {
  background: light-dark(#fbf0d9, #332a14);
}
.box-cons {
  background: light-dark(#fbe9e6, #3a1e1b);
}
:is(.box-pros, .box-cons) > .list > li > span {
  font-size: 0;
}
:is(.box-pros, .box-cons) > .list > li > span::before {
  font-size: 1rem;
  content: '+';
}
.box.box-cons > .list > li > span::before {
  color: var(--ink);
  content: '−';
}
blockquote {
  padding: 18px;
  font-size: 1rem;
}
.quote {
  padding-left: 14px;
  border-left: 3px solid var(--accent);
  font-size: 1.0625rem;
}
.cite {
  min-width: 18px;
  margin-left: 3px;
  padding: 2px 6px;
  border-radius: 9px;
  background: var(--tint);
  color: var(--accent);
  font:
    600 0.6875rem/18px Inter,
    sans-serif;
  text-align: center;
  text-decoration: none;
  vertical-align: super;
}
.cite.unconfirmed {
  background: var(--line);
  color: var(--ink);
}
.list {
  padding: 0;
}
.list > li {
  display: grid;
  grid-template-columns: minmax(14px, auto) minmax(0, 1fr);
  gap: 6px;
}
.list > li > span {
  color: var(--accent);
  white-space: nowrap;
}
.list > * + *,
.list > li > div > * + *,
.steps > li > :not(b) + *,
blockquote > * + * {
  margin-top: 8px;
}
hr {
  border: 0;
  border-top: 1px solid var(--line);
}
code,
pre {
  font-family: ui-monospace, monospace;
  font-size: 0.875em;
}
pre {
  padding: 12px 14px;
  overflow-x: auto;
}
pre .keyword {
  color: var(--violet);
}
pre .string {
  color: var(--accent);
}
pre .number {
  color: light-dark(#b3261e, #f5a099);
}
pre .name {
  color: light-dark(#6e4a00, #f0ce8a);
}
pre .comment {
  color: var(--muted);
}
.formula {
  max-width: 100%;
  overflow: visible;
  font: 1.15em serif;
  fill: currentColor;
}
.display {
  padding: 4px 0;
  overflow-x: auto;
  text-align: center;
}
.display .formula {
  max-width: none;
}
.chart {
  padding: 14px 16px 0;
}
.chart summary {
  padding: 12px 0;
  color: var(--accent);
  font-size: 0.8125rem;
  cursor: pointer;
}
.chart .table {
  margin-bottom: 16px;
}
.series-0 {
  --series: var(--accent);
}
.series-1 {
  --series: var(--amber);
  stroke-dasharray: 7 5;
}
.series-2 {
  --series: var(--violet);
  stroke-dasharray: 1 5;
}
.series-3 {
  --series: var(--muted);
  stroke-dasharray: 9 5 1 5;
}
.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  margin-bottom: 8px;
  color: var(--muted);
  font-size: 0.8125rem;
}
.legend > span::before {
  color: var(--series);
  content: '● ' / '';
}
.lines {
  display: block;
  max-width: 460px;
  margin: auto;
  font-size: 12px;
  fill: var(--muted);
}
.lines line {
  stroke: var(--line);
}
.lines g,
.bars svg {
  fill: var(--series);
}
.lines .area {
  opacity: 0.13;
}
.lines .line {
  fill: none;
  stroke: var(--series);
  stroke-width: 2.25;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.bars {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 7.5em;
  align-items: center;
  padding: 4px 0;
  font-size: 0.875rem;
}
.bars b {
  grid-column: 1 / -1;
}
.bars svg {
  width: 100%;
  height: 14px;
}
.bars > span {
  text-align: end;
}
figure {
  position: relative;
}
img {
  position: relative;
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 16 / 9;
  border-radius: 20px;
  background: var(--line);
  object-fit: cover;
}
/* Only a picture that failed to load has this, and it covers the browser's broken-image mark. */
img::after {
  content: '';
  position: absolute;
  inset: 0;
  background: var(--line);
}
figcaption {
  position: absolute;
  top: 10px;
  right: 10px;
  max-width: 85%;
  overflow: hidden;
  color: #fff;
  text-overflow: ellipsis;
  white-space: nowrap;
  padding: 2px 10px;
  border-radius: 12px;
  background: #000b;
  font-size: 0.6875rem;
}
figcaption a {
  color: #fff;
  text-decoration: none;
}
img.tall,
img.cut-out {
  object-fit: contain;
}
img.cut-out {
  background: #fff;
}
.photos,
.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 240px), 1fr));
  gap: 10px;
  padding: 0;
  list-style: none;
}
.photos {
  grid-template-columns: 1fr 1fr;
}
.photos li:first-child:nth-last-child(odd) {
  grid-column: span 2;
}
.photos img {
  aspect-ratio: 5 / 4;
  margin-bottom: 4px;
}
.photos img.tall {
  object-fit: cover;
  object-position: 50% 25%;
}
.cards > li,
.map {
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--card);
}
.cards img {
  border-radius: 0;
}
.cards > li > div {
  padding: 12px 14px;
}
.cards small b {
  color: var(--accent);
}
.badge {
  display: inline-block;
  flex: none;
  min-width: 24px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--background);
  font:
    600 0.8125rem/24px Inter,
    sans-serif;
  text-align: center;
}
.map svg {
  --land: light-dark(#efece4, #292b27);
  display: block;
  background: var(--land);
  font-size: 11px;
  fill: var(--muted);
  stroke-linejoin: round;
}
.map rect {
  fill: light-dark(#cfe3e3, #142322);
}
.map path {
  fill: var(--land);
  stroke: light-dark(#cfc8b9, #484b44);
}
.map .scale {
  stroke: var(--muted);
}
.map circle {
  fill: var(--accent);
  stroke: var(--card);
  stroke-width: 2.5;
}
.map .number,
.map .name {
  font-size: 13px;
  font-weight: 600;
}
.map .number {
  fill: var(--background);
  text-anchor: middle;
}
.map .name {
  fill: var(--ink);
  stroke: var(--land);
  stroke-width: 3;
  paint-order: stroke;
}
.map ul {
  padding: 0;
}
.map li {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 10px 14px;
  border-top: 1px solid var(--line);
}
dl {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
blockquote,
dl div,
pre,
.chart,
.table,
.steps > li {
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--card);
}
dl div {
  flex: 1 1 100px;
  padding: 10px 14px;
}
dd {
  font-size: 1.0625rem;
  font-weight: 600;
}
.timeline,
.steps,
.links,
.sources {
  padding: 0;
  list-style: none;
}
.timeline > li {
  position: relative;
  margin-left: 4px;
  padding: 0 0 16px 20px;
  border-left: 2px solid var(--line);
}
.timeline > li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}
.timeline > li::before {
  position: absolute;
  top: 4px;
  left: -6px;
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--accent);
  content: '';
}
.when {
  display: flex;
  justify-content: space-between;
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 600;
}
.when span {
  color: var(--muted);
  font-weight: 400;
}
.table {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
  overflow-wrap: normal;
}
th,
td {
  padding: 10px 5px;
  text-align: start;
  vertical-align: top;
}
tr > :first-child {
  padding-inline-start: 14px;
}
tr > :last-child {
  padding-inline-end: 14px;
}
tr:first-child {
  background: var(--tint);
  color: var(--accent);
}
.table > small {
  padding: 8px 14px;
  border-top: 1px solid var(--line);
}
td > small {
  display: none;
}
@media screen and (width < 600px) {
  .size-13 table {
    font-size: 0.8125rem;
  }
  .as-bands tr,
  .as-cards tr {
    display: flex;
    flex-wrap: wrap;
    column-gap: 10px;
    padding: 10px 14px;
    overflow-wrap: anywhere;
  }
  :is(.as-bands, .as-cards) tr > :is(th, td) {
    flex: 1 1 0;
    padding: 0;
  }
  :is(.as-bands, .as-cards) tr > :is(th, td):first-child,
  .as-cards tr > td {
    flex-basis: 100%;
  }
  .as-cards tr > td {
    display: grid;
    grid-template-columns: 1fr 2fr;
    gap: 10px;
    align-items: baseline;
    margin-top: 6px;
  }
  .as-bands tr:first-child > th:first-child {
    color: var(--muted);
    font-size: 0.6875rem;
    font-weight: 400;
  }
  .as-cards tr:first-child {
    display: none;
  }
  .as-cards td > small {
    display: block;
  }
}
tr + tr {
  border-top: 1px solid var(--line);
}
.bar {
  display: block;
  width: 100%;
  max-width: 110px;
  height: 5px;
  margin-top: 6px;
  fill: var(--accent);
}
.steps {
  display: grid;
  gap: 8px;
  grid-template-columns: minmax(0, 1fr);
}
.steps > li {
  position: relative;
  padding: 12px 14px 12px 50px;
}
.steps > li::before {
  position: absolute;
  left: 14px;
  width: 24px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--background);
  font:
    600 0.8125rem/24px Inter,
    sans-serif;
  text-align: center;
  content: attr(value);
}
.steps b {
  display: block;
}
.links li,
.sources li {
  padding: 10px 0;
  border-top: 1px solid var(--line);
}
.sources li {
  display: flex;
  gap: 12px;
  align-items: baseline;
}
.sources .cite {
  flex: none;
  margin: 0;
  padding: 0;
}
.sources li:target a {
  background: var(--tint);
}
.tip {
  padding: 11px 14px;
  border-radius: 14px;
  background: light-dark(#fbf0d9, #332a14);
  color: light-dark(#6e4a00, #f0ce8a);
  font-size: 0.875rem;
}
.unfound {
  text-decoration: underline dotted var(--amber) 2px;
  text-underline-offset: 4px;
}
.notes {
  margin-top: 8px;
}
