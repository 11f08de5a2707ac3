/* Rules for the server's layout engine only. The templates hold those that browsers share. */

/* Text that is copied or searched loses the characters that alternate glyphs stand for. */
html, svg { font-feature-settings: "calt" 0; }
@page {
  font-feature-settings: "calt" 0;
  @top-left { content: element(header); }
  @bottom-left { content: element(footer); }
}
@page :first { @top-left { content: none !important; } }
.page-header, .page-footer { display: flex; color: #5b6472; font-size: 7pt; }
.page-header { justify-content: space-between; position: running(header); }
.page-footer { position: running(footer); }
.page-header *, .page-footer * { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.page-footer .reference { flex: none; }
.page-header b { flex: none; margin-right: 2em; color: #14284b; }

/* The engine ignores `break-after: avoid`, so a heading reserves the height of a first row. */
section > h2 { break-inside: avoid; }
section > h2::after { content: ""; display: block; height: 30mm; margin-bottom: -30mm; }
