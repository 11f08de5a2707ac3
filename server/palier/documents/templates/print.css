/* The body holds the side margins, so that the cover can reach the edges of the page. */
@page {
  size: A4;
  margin: 18mm 0;
  color: #5b6472;
  font: 7pt Inter, system-ui, sans-serif;
  @top-left { width: 178mm; margin-left: 16mm; }
  @bottom-left { width: 145mm; margin-left: 16mm; }
  @bottom-right { width: 30mm; margin-right: 16mm; }
}
@media print {
  html { -webkit-print-color-adjust: exact; }
  body { padding: 0 16mm; }
  h2, h3 { break-after: avoid; }
  tr, .room, .signature, .signatures, .seal, .notices { break-inside: avoid; }
  .cover { margin-top: 0; break-after: page; }
  .illustrated { break-before: page; }
  .cover + section, .illustrated { margin-top: 0; }
  .hero { margin: 7mm -16mm 0; padding: 11mm 16mm 10mm; }
  .hero:has(+ .cover-facts) { padding: 38mm 16mm 35mm; }
  .cover-photo { height: 56mm; margin: 0 -16mm; overflow: hidden; }
  .frame { height: 42.6mm; }
  .large figure { width: 47.9%; }
  .large .frame { height: 65.2mm; }
}
