@media screen {
  html { font-size: 15px; -webkit-text-size-adjust: 100%; }
  body { max-width: 880px; margin: 0 auto; padding: 16px 16px 32px; }
  .cover { margin-top: 0; }
  .hero { margin-top: 16px; padding: 2em; border-radius: 16px; }
  .cover-photo { margin-top: 12px; aspect-ratio: 5 / 2; overflow: hidden; border-radius: 16px; }
  .frame { aspect-ratio: 4 / 3; overflow: hidden; border-radius: 8px; }
}
@media screen and (max-width: 640px) {
  section { margin-top: 2em; }
  h1 { margin-bottom: 0.6em; font-size: 1.75em; }
  h2 { font-size: 1.3em; }
  .logo img { width: 90%; height: 4em; }
  .room h2 { padding: 10px 12px; border-radius: 10px; font-size: 1.13em; }
  .room tr:first-child { border-top: 0; }
  .company { font-size: 0.87em; }
  .logo { width: 40%; }
  .team-name { font-size: 1.15em; }
  .hero { padding: 20px; }
  .eyebrow, .property-summary { font-size: 0.87em; }
  .street { font-size: 1.25em; }
  .city, .cover-facts p { font-size: 1em; }
  .cover-facts .label { font-size: 0.85em; }
  .facts p, .totals p { width: 50%; padding-bottom: 0.6em; }
  .totals { margin: 1.2em 0 0.6em; }
  .totals b { font-size: 1.8em; }
  .legend span { display: inline-block; }
  .card, .card:nth-child(odd) { width: 100%; margin-right: 0; padding: 0.2em 0.9em; }
  figure { width: 48%; }

  table { table-layout: auto; }
  .items colgroup, .items thead tr:not(.title), .meters thead { display: none; }
  .items, .items thead, .items tbody, .title th, .meters, .meters tbody { display: block; }
  .items tr, .meters tr { display: flex; flex-wrap: wrap; gap: 2px 10px; padding: 10px 0; border-top: 1px solid #d7dde7; }
  .items tr.title { display: block; padding: 0; }
  .items td, .meters td { min-width: 0; padding: 0; border: 0; background: none; }
  .items td.name { flex: 1; }
  .items td.observations, .changes td.name, .comparison td.name, .comparison td.state, .meters td:first-child { flex: 0 0 100%; }
  .items td.quantity::before { content: "×"; }
  .items td.before::after { content: " →"; }
  .items tr.changed { margin: 0 -8px; padding: 10px 8px; background: #fff7e6; }
  .change-mark { display: inline; margin-left: 0.6em; }
  .comparison td.state::before { content: attr(data-label); display: inline-block; width: 70px; color: #5b6472; font-size: 0.87em; }
  .comparison td.observations { box-sizing: border-box; padding-left: 70px; }
  .meters tr { column-gap: 6px; }
  .meters td { font-size: 0.8em; }
  .meters td:first-child { font-size: 1em; }
  .meters td:nth-child(2) { flex: 1; align-self: flex-end; white-space: nowrap; }
  .meters td.number:has(p:not(:empty))::before { content: attr(data-label); color: #5b6472; }

  .signature { flex-direction: column-reverse; gap: 8px; }
  .signer { flex: none; }
  .pad:empty { display: none; }
}
