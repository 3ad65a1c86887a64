@page {
  margin: 16mm;
}
html {
  font-size: 14px;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
body {
  max-width: none;
  padding: 0;
  background: #fff;
}
header {
  padding: 0 0 12px;
}
/* WebKit does not break pages between the rows of a grid. */
main,
.text,
.steps {
  display: block;
}
main > * + *,
.text > * + *,
.steps > * + * {
  margin-top: 12px;
}
h2 {
  margin-top: 22px;
  break-after: avoid;
}
figure,
tr,
li,
.chart,
.map,
.tip {
  break-inside: avoid;
}
img {
  max-height: 80mm;
}
.map {
  max-width: 120mm;
}
summary,
img[src=''],
img[src=''] + figcaption {
  display: none;
}
pre {
  white-space: pre-wrap;
}
th,
td {
  padding: 5px 10px;
}
.chart .table {
  margin-top: 10px;
}
.sources li {
  padding: 5px 0;
}
.sources a {
  text-decoration: none;
}
.sources a::after {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  content: attr(href);
}
.notes small {
  unicode-bidi: plaintext;
}
