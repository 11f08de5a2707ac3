/* Shared by the PDF and the preview. */
html { color: #171717; background: #fff; font: 8.5pt/1.4 Inter, system-ui, sans-serif; overflow-wrap: break-word; }
body, h1, h2, h3, p, figure { margin: 0; }
strong, b { font-weight: 600; }
a { color: #204079; text-decoration: none; }
section { margin-top: 2.6em; }
h2 { margin-bottom: 0.6em; color: #14284b; font-size: 1.6em; font-weight: 700; line-height: 1.3; letter-spacing: -0.01em; }
.room h2 { margin-bottom: 0; padding: 0.45em 0.48em; border-radius: 0.35em 0.35em 0 0; color: #fff; background: #14284b; font-size: 1.3em; }
.text { white-space: pre-line; }
.unbroken { display: inline-block; max-width: 100%; }
.muted, .count { color: #5b6472; }
.label { display: block; color: #5b6472; font-size: 0.85em; font-weight: 400; }
.hash { font-size: 0.9em; word-break: break-all; }

.letterhead { display: table; width: 100%; table-layout: fixed; }
.logo, .company { display: table-cell; vertical-align: middle; }
.logo img { display: block; width: 70%; height: 6em; object-fit: contain; object-position: left center; }
.company { color: #5b6472; }
.logo + .company { text-align: right; }
.team-name { display: block; color: #14284b; font-size: 1.3em; }
.hero { color: #fff; background: #14284b; }
.cover-photo img { display: block; width: 100%; height: 100%; object-fit: cover; }
.eyebrow { color: #b9cbea; font-size: 1.05em; }
h1 { margin: 0.2em 0 0.65em; font-size: 3.7em; font-weight: 700; line-height: 1.08; letter-spacing: -0.025em; }
.street { font-size: 2em; font-weight: 600; line-height: 1.2; }
.city { margin-top: 0.15em; font-size: 1.5em; }
.property-summary { margin-top: 1.1em; color: #b9cbea; font-size: 1.15em; }

.facts p, .totals p, .card, figure { display: inline-block; box-sizing: border-box; vertical-align: top; }
.facts p { width: 33.3%; padding: 0 1em 0.7em 0; font-weight: 600; }
.cover-facts { padding: 2.4em 0 0.8em; border-bottom: 0.5pt solid #d7dde7; }
.cover-facts p { width: 50%; font-size: 1.25em; }
.cover-facts p.full-width { width: 100%; }
.cover-facts .label { font-size: 0.75em; }
.totals { margin: 2em 0 1.6em; }
.totals p { width: 25%; color: #5b6472; }
.totals b { display: block; color: #14284b; font-size: 2.8em; font-weight: 700; line-height: 1.1; }
.bar { display: flex; }
.bar span { height: 0.8em; border-right: 1.5pt solid #fff; background: currentColor; }
.legend { margin-top: 0.8em; }
.legend span { margin-right: 1.4em; white-space: nowrap; }
.legend i { display: inline-block; width: 0.7em; height: 0.7em; margin-right: 0.45em; border-radius: 50%; background: currentColor; }
.legal-basis { margin-top: 1.8em; color: #5b6472; font-size: 0.9em; }

.card { width: 49%; margin: 0 0 0.8em; padding: 0.8em 1em; border-left: 1.5pt solid #204079; }
.card:nth-child(odd) { margin-right: 2%; }
.card strong, .signer > strong { font-size: 1.15em; }

table { width: 100%; border-spacing: 0; table-layout: fixed; }
th { padding: 0.5em 0.7em; color: #204079; background: #eaf0f9; font-size: 0.88em; font-weight: 600; text-align: left; }
.title th { padding: 0; background: none; font-size: 1em; }
td { padding: 0.5em 0.62em; border-bottom: 0.5pt solid #d7dde7; vertical-align: top; }
td.name { font-weight: 600; }
td.name .muted { font-weight: 400; }
th.wide { width: 37%; }
th.name, col.name { width: 24%; }
col.quantity { width: 6%; }
th.condition, col.condition { width: 14%; }
.changes th.condition { width: 16%; }
.number, .quantity { text-align: right; }
td.number { padding-left: 0; }
.comparison col.name { width: 16%; }
.comparison col.state { width: 15.5%; }
.comparison .state { padding-right: 0; }
.comparison .observations { font-size: 0.92em; }
.side { border-left: 0.5pt solid #d7dde7; }
.changed td { background: #fff7e6; }
.change-mark { display: block; color: #92400e; font-size: 0.82em; font-weight: 600; }
.defects { font-weight: 600; }
.count { font-size: 0.88em; }
.media-numbers { margin-left: 0.3em; color: #204079; font-size: 0.9em; font-weight: 600; }

.badge { padding: 0.15em 0.6em; border-radius: 0.8em; color: #374151; background: #e5e7eb; font-size: 0.88em; font-weight: 600; white-space: nowrap; }
.new { color: #0e7490; }
.good { color: #15803d; }
.fair { color: #d69e0b; }
.poor { color: #d9570f; }
.broken { color: #b91c1c; }
.badge.new { color: #0b5f77; background: #dcf3f8; }
.badge.good { color: #126b33; background: #dff5e5; }
.badge.fair { color: #854d0e; background: #fdefc3; }
.badge.poor { color: #9a3412; background: #ffdfc8; }
.badge.broken, .badge.missing { color: #fff; background: #b91c1c; }

.gallery { margin-right: -2%; orphans: 1; widows: 1; }
figure { width: 31.3%; margin: 1.2em 2% 0 0; }
.frame { display: block; width: 100%; background: #f2f6fc; object-fit: contain; }
.overlaid { position: relative; }
svg.frame { position: absolute; top: 0; left: 0; background: none; }
figcaption { margin-top: 0.45em; color: #5b6472; font-size: 0.85em; line-height: 1.3; white-space: pre-line; }
figcaption b { color: #204079; }

.key-change { margin-top: 0.8em; }
.video, .notices p { margin-bottom: 0.6em; }
.signature { display: flex; flex-direction: row-reverse; gap: 1.5em; padding: 1em 0; border-top: 0.5pt solid #d7dde7; }
.pad { flex: none; width: 17em; height: 7.5em; border: 0.5pt solid #d7dde7; border-radius: 0.6em; background: #fff; }
.pad img { display: block; width: 100%; height: 100%; object-fit: contain; }
.signer { flex: 1; min-width: 0; }
.reservation { margin: 0.5em 0; padding: 0.5em 0.8em; border-left: 1.5pt solid #b45309; background: #fff7e6; }
.evidence { margin-top: 0.3em; color: #5b6472; font-size: 0.82em; }
.seal { min-height: 28mm; padding: 1.5em; border-radius: 0.8em; background: #f2f6fc; }
.seal h3 { margin-bottom: 0.2em; color: #14284b; font-size: 1.25em; }
.seal .muted { margin-top: 0.5em; font-size: 0.9em; }
.qr-code { float: right; width: 28mm; height: 28mm; margin-left: 2em; }
