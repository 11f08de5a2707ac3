@page {
  size: A4;
  margin: 20mm 16mm 18mm;
  color: #5b6472;
  font: 7pt Inter, system-ui, sans-serif;
  @top-left { content: string(title) " · " string(section, start); width: 100mm; color: #14284b; font-weight: 600; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
  @top-right { content: string(street); width: 74mm; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
  @bottom-right { width: 30mm; }
  @bottom-left { content: string(team-name) " · " string(reference); width: 145mm; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
}
@page :first {
  margin-top: 14mm;
  @top-left { content: none; }
  @top-right { content: none; }
}
@media print {
  html { -webkit-print-color-adjust: exact; }
  /* PDF/A forbids interpolated images. */
  img { image-rendering: crisp-edges; }
  h1 { string-set: title content(); bookmark-level: 1; }
  h2, h3 { bookmark-level: 1; break-after: avoid; }
  h2 { string-set: section content(); }
  .street { string-set: street content(); }
  .team-name { string-set: team-name content(); }
  .reference { string-set: reference content(); }
  tr, .room, .signature, .signatures, .seal, .notices { break-inside: avoid; }
  tbody tr:nth-child(-n + 2) { break-after: avoid; }
  .cover { margin-top: 0; break-after: page; }
  .illustrated { break-before: page; }
  .cover + section, .illustrated { margin-top: 0; }
  .hero { margin: 7mm -16mm 0; padding: 11mm 16mm 10mm; }
  .hero:has(+ .cover-facts) { padding: 38mm 16mm 35mm; }
  .cover-photo { height: 58mm; margin: 0 -16mm; overflow: hidden; }
  .frame { height: 42.6mm; }
  .large figure { width: 47.9%; }
  .large .frame { height: 65.2mm; }
}
